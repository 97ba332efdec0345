import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import nodemailer from 'nodemailer';
import { settings } from '../config/settings.js';
import { logger } from '../utils/logger.js';

// RFC 5321 gives a relay ten minutes to acknowledge a mail. Giving up sooner sends it again, though it arrived.
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 60_000, socketTimeout: 600_000 };

export const mailFolder = () => path.join(settings.dataDir, 'mail');

async function writeToFolder(mail) {
  const { message } = await nodemailer.createTransport({ streamTransport: true, buffer: true }).sendMail(mail);
  const file = path.join(mailFolder(), `${Date.now()}-${randomUUID()}`);
  await fs.mkdir(mailFolder(), { recursive: true });
  await fs.writeFile(file, message);
  await fs.rename(file, `${file}.eml`);
  logger.info(`Mail to ${mail.to}: ${mail.subject}`);
}

/** Whether the mail server said that trying again will not help. */
export const isRefusal = (error) => error.responseCode >= 500;

/** Sends one plain-text mail now, and rejects if it was not taken. */
export async function sendMail({ to, subject, text }) {
  const mail = { from: settings.mailFrom, to, subject, text };
  if (!settings.smtpUrl) return writeToFolder(mail);
  await nodemailer.createTransport({ url: settings.smtpUrl, ...TIMEOUTS }).sendMail(mail);
}
