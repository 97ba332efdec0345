import { SPECIMEN_HOLDER, specimenPage } from '../passports/specimen.js';

export default function passportContract(api) {
  test("a passport's picture gives its holder, and no picture is refused", async () => {
    const visitor = await api.signIn();
    const read = (form) => visitor.post('/permit/read-passport', undefined, { form });
    expect((await read({ photo: specimenPage() })).body).toEqual({
      ...SPECIMEN_HOLDER,
      name_cut: false,
      lines_picture: expect.stringMatching(/^data:image\/jpeg;base64,/),
    });
    expect(await read({})).toMatchObject({ status: 422, body: { error: { fields: { photo: 'required' } } } });
  });
}
