import { readLastMail } from '../emulators/mailbox';
import { ports } from './admin';

/** Returns the code in the last mail to `email`. */
export async function readEmailCode(email: string): Promise<string> {
  const code = (await readLastMail(ports, email))?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`The last mail to "${email}" is missing or has no code.`);
  return code;
}

export function createWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
