import fs from 'node:fs/promises';
import path from 'node:path';
import { simpleParser } from 'mailparser';

/** Files are read one at a time, so that a sign-in costs the same however full the folder is. */
async function* newestFirst(dataDir, address) {
  const folder = path.join(dataDir, 'mail');
  const names = (await fs.readdir(folder).catch(() => [])).filter((name) => name.endsWith('.eml'));
  for (const name of names.sort().reverse()) {
    const source = await fs.readFile(path.join(folder, name), 'utf8').catch(() => '');
    const mail = source.includes(address) && (await simpleParser(source));
    if (mail && mail.to.text === address) yield mail;
  }
}

/** The mails to one address in a server's mail folder, oldest first. */
export async function mailsTo(dataDir, address) {
  const mails = [];
  for await (const mail of newestFirst(dataDir, address)) mails.unshift(mail);
  return mails;
}

export async function newestCode(dataDir, address) {
  for await (const { subject } of newestFirst(dataDir, address)) if (/^\d{6}/.test(subject)) return subject.slice(0, 6);
  return undefined;
}
