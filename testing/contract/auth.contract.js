import { anEmail } from '../samples.js';

export default function authContract(api) {
  test('the first code creates the account, and works once', async () => {
    const email = anEmail();
    expect((await api.guest.post('/auth/code', { email: ` ${email.toUpperCase()} ` })).status).toBe(204);
    const code = await api.codeFor(email);
    const arabicDigits = code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
    const { body } = await api.guest.post('/auth/verify', { email, code: arabicDigits, language: 'ar' });
    expect(body.user).toEqual({
      id: expect.any(String),
      email,
      display_name: null,
      nationality: null,
      language: 'ar',
      role: 'visitor',
      has_password: false,
      version: 1,
      created_at: expect.any(String),
      deletion_requested_at: null,
    });
    expect(await api.guest.post('/auth/verify', { email, code })).toMatchObject({
      status: 401,
      body: { error: { code: 'wrong_code' } },
    });
  });

  test('a new password signs other devices out, and all of it counts', async () => {
    const email = anEmail();
    const [phone, tablet] = [await api.signIn(email), await api.signIn(email)];
    const password = `${'ك'.repeat(40)}1`;
    expect((await phone.put('/me/password', { password })).status).toBe(204);
    expect([(await phone.get('/me')).status, (await tablet.get('/me')).status]).toEqual([200, 401]);
    expect((await api.guest.post('/auth/login', { email, password })).body.user.has_password).toBe(true);
    const wrong = await api.guest.post('/auth/login', { email, password: `${'ك'.repeat(40)}2` });
    const nobody = await api.guest.post('/auth/login', { email: anEmail(), password });
    expect([wrong.status, wrong.body]).toEqual([401, nobody.body]);
  });

  test('sign-out takes effect at once', async () => {
    const visitor = await api.signIn();
    await visitor.post('/auth/logout');
    expect((await visitor.get('/me')).status).toBe(401);
  });

  test('a profile changes, but not its email or role', async () => {
    const visitor = await api.signIn();
    const { body } = await visitor.put('/me', { nationality: 'se', role: 'editor', email: anEmail() });
    expect(body).toMatchObject({ nationality: 'SE', role: 'visitor', email: visitor.user.email });
  });
}
