import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually } from './eventually.js';

export const refusal = (responseCode) => Object.assign(new Error('Refused'), { responseCode });

/**
 * A mail server on loopback for this test file. It refuses connections while `down` is true, and addresses that start
 * with "nobody". It acknowledges a mail once `beforeAnswer(mail)` has resolved, and refuses it if that rejects.
 */
export function useSmtpServer() {
  const smtp = {
    mails: [],
    down: false,
    connections: 0,
    async mailNumber(count) {
      await eventually(() => expect(smtp.mails.length).toBeGreaterThanOrEqual(count));
      return smtp.mails[count - 1];
    },
  };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, done) {
      smtp.connections += 1;
      done(smtp.down ? refusal(421) : null);
    },
    onRcptTo: ({ address }, _session, done) => done(address.startsWith('nobody') ? refusal(550) : null),
    async onData(stream, _session, done) {
      const mail = await simpleParser(stream);
      try {
        await smtp.beforeAnswer?.(mail);
        smtp.mails.push(mail);
        done();
      } catch (error) {
        done(error);
      }
    },
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    smtp.settings = { SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`, MAIL_FROM: 'guide@example.test' };
  });
  afterAll(() => new Promise((resolve) => server.close(resolve)));
  return smtp;
}
