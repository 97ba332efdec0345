import { aPushToken } from '../fakePush.js';
import { anExpense } from '../samples.js';

export default function accountContract(api) {
  const devicesOf = async (visitor) => (await visitor.get('/me/export')).body.devices;

  test('a device belongs to whoever registered it last, until they sign out', async () => {
    const [anna, ben, token] = [await api.signIn(), await api.signIn(), aPushToken()];
    expect((await anna.post('/me/push-token', { token, language: 'ar' })).status).toBe(204);
    expect(await devicesOf(anna)).toMatchObject([{ token, language: 'ar' }]);

    await ben.post('/me/push-token', { token });
    expect([await devicesOf(anna), await devicesOf(ben)]).toMatchObject([[], [{ token, language: 'en' }]]);
    expect((await api.guest.post('/push-token', { token })).status).toBe(204);
    expect(await devicesOf(ben)).toEqual([]);

    await anna.post('/me/push-token', { token });
    await anna.post('/auth/logout');
    expect(await devicesOf(await api.signIn(anna.user.email))).toEqual([]);
  });

  test('only an Expo push token is taken', async () => {
    expect(await api.guest.post('/push-token', { token: 'ExponentPushToken[]', language: 'fr' })).toMatchObject({
      status: 422,
      body: { error: { fields: { token: 'bad_push_token', language: 'not_a_choice' } } },
    });
  });

  test('a deletion request keeps its first date, and can be cancelled', async () => {
    const visitor = await api.signIn();
    const { body } = await visitor.post('/me/deletion');
    expect(body).toEqual({ ...visitor.user, version: 2, deletion_requested_at: expect.any(String) });
    expect((await visitor.post('/me/deletion')).body).toEqual(body);
    expect((await visitor.get('/me')).body).toEqual(body);
    for (const _ of ['once', 'twice'])
      expect((await visitor.delete('/me/deletion')).body).toEqual({ ...visitor.user, version: 3 });
  });

  test("an export holds one's own records alone", async () => {
    const [anna, ben, expense] = [await api.signIn(), await api.signIn(), anExpense()];
    await anna.post('/expenses', expense);
    await ben.post('/expenses', anExpense());
    expect((await anna.get('/me/export')).body).toMatchObject({
      user: anna.user,
      expenses: [expense],
      permits: [],
      trips: [],
      plan_items: [],
    });
  });
}
