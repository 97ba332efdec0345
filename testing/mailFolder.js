import fs from 'node:fs/promises';
import path from 'node:path';
import { simpleParser } from 'mailparser';

/** The mails to one address in a server's mail folder, oldest first. */
export async function mailsTo(dataDir, address) {
  const folder = path.join(dataDir, 'mail');
  const names = (await fs.readdir(folder).catch(() => [])).filter((name) => name.endsWith('.eml')).sort();
  const sources = await Promise.all(names.map((name) => fs.readFile(path.join(folder, name), 'utf8').catch(() => '')));
  const mails = await Promise.all(
    sources.filter((source) => source.includes(address)).map((source) => simpleParser(source)),
  );
  return mails.filter((mail) => mail.to.text === address);
}

export async function newestCode(dataDir, address) {
  const codes = (await mailsTo(dataDir, address)).flatMap((mail) => mail.subject.match(/^\d{6}/) ?? []);
  return codes.at(-1);
}
