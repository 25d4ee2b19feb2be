import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Ports } from '../ports';
import { getRunDirectory } from './runDirectory';

export type Mail = { subject: string; text: string };

function getMailPath(ports: Ports, address: string): string {
  const fileName = `${encodeURIComponent(address.toLowerCase())}.json`;
  return path.join(getRunDirectory(ports), 'mail', fileName);
}

export async function saveLastMail(ports: Ports, address: string, mail: Mail): Promise<void> {
  const mailPath = getMailPath(ports, address);
  await mkdir(path.dirname(mailPath), { recursive: true });
  await writeFile(mailPath, JSON.stringify(mail));
}

/** Returns the last mail that the local SMTP server accepted for `address`, from any process. */
export async function readLastMail(ports: Ports, address: string): Promise<Mail | null> {
  const mailPath = getMailPath(ports, address);
  return existsSync(mailPath) ? (JSON.parse(await readFile(mailPath, 'utf8')) as Mail) : null;
}
