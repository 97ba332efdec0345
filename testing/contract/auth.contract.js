import { anEmail } from '../samples.js';
import { codeOf } from '../secondFactor.js';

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

  test('a password changes only with the present one or a fresh code, and never to a common one', async () => {
    const anna = await api.signIn();
    const { email } = anna.user;
    const change = async (password, proof) => {
      const { status, body } = await anna.put('/me/password', { password, ...proof });
      return body?.error?.fields ?? status;
    };
    expect(await change('12345678')).toEqual({ password: 'password_too_common' });
    expect(await change('the first password')).toBe(204);
    expect(await change('the second password')).toEqual({ current_password: 'proof_needed' });
    expect(await change('the second password', { current_password: 'a guess' })).toEqual({
      current_password: 'wrong_current_password',
    });
    expect(await change('the second password', { current_password: 'the first password' })).toBe(204);
    await api.guest.post('/auth/code', { email });
    const code = await api.codeFor(email);
    expect(await change('the third password', { code })).toBe(204);
    expect(await change('the fourth password', { code })).toEqual({ code: 'wrong_code' });

    const byPassword = api.as((await api.guest.post('/auth/login', { email, password: 'the third password' })).body);
    expect((await byPassword.put('/me/password', { password: 'the fourth password' })).status).toBe(422);
  });

  test('signed-in devices are listed, this one first, and any can be signed out', async () => {
    const email = anEmail();
    const phone = await api.signIn(email, { device_name: 'Pixel 8' });
    const tablet = await api.signIn(email, { device_name: 'iPad' });
    const { items } = (await phone.get('/me/sessions')).body;
    const times = { id: expect.any(String), created_at: expect.any(String), used_at: expect.any(String) };
    expect(items).toEqual([
      { ...times, device_name: 'Pixel 8', current: true },
      { ...times, device_name: 'iPad', current: false },
    ]);
    expect((await phone.delete(`/me/sessions/${items[1].id}`)).status).toBe(204);
    expect([(await phone.get('/me')).status, (await tablet.get('/me')).status]).toEqual([200, 401]);
    expect((await phone.delete(`/me/sessions/${items[1].id}`)).status).toBe(404);
  });

  test('an editor who has set up an authenticator app needs it, or a recovery code, each once', async () => {
    const editor = await api.signIn('second-factor@example.test');
    const { email } = editor.user;
    expect(editor.user.second_factor).toBe('off');
    const { secret, uri } = (await editor.post('/me/second-factor', {})).body;
    expect(new URL(uri).searchParams.get('secret')).toBe(secret);
    expect((await editor.put('/me/second-factor', { code: codeOf(secret, 9) })).status).toBe(422);
    const first = codeOf(secret);
    const { recovery_codes } = (await editor.put('/me/second-factor', { code: first })).body;
    expect(new Set(recovery_codes).size).toBe(10);
    expect((await editor.get('/me')).body.second_factor).toBe('on');

    const outcomes = [];
    for (const second_factor of [
      undefined,
      first,
      codeOf(secret, 1),
      recovery_codes[0].toLowerCase(),
      recovery_codes[0],
    ]) {
      await api.guest.post('/auth/code', { email });
      const { body } = await api.guest.post('/auth/verify', { email, code: await api.codeFor(email), second_factor });
      outcomes.push(body.error?.code ?? body.user.role);
    }
    expect(outcomes).toEqual([
      'second_factor_needed',
      'wrong_second_factor',
      'editor',
      'editor',
      'wrong_second_factor',
    ]);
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
