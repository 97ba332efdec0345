import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually } from './eventually.js';

/** A mail server on loopback for this test file. It refuses connections while `down` is true. */
export function useSmtpServer() {
  const smtp = {
    mails: [],
    down: false,
    async mailNumber(count) {
      await eventually(() => expect(smtp.mails.length).toBeGreaterThanOrEqual(count));
      return smtp.mails[count - 1];
    },
  };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(smtp.down ? Object.assign(new Error('Down'), { responseCode: 421 }) : null),
    async onData(stream, _session, done) {
      smtp.mails.push(await simpleParser(stream));
      done();
    },
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    smtp.settings = { SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`, MAIL_FROM: 'guide@example.test' };
  });
  afterAll(() => new Promise((resolve) => server.close(resolve)));
  return smtp;
}
