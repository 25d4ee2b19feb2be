import type { Mail } from './mailbox';

function decodeText(encodedText: string, encoding: string): string {
  if (encoding === 'base64') return Buffer.from(encodedText, 'base64').toString();
  if (encoding !== 'quoted-printable') return encodedText;
  const bytes = encodedText
    .replace(/=\r\n/g, '')
    .replace(/=([0-9A-F]{2})/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(bytes, 'latin1').toString();
}

/** Decodes the RFC 2047 encoded words in a header value. */
function decodeHeader(value: string): string {
  return value.replace(/=\?UTF-8\?([BQ])\?(.*?)\?=(?: (?==\?))?/g, (_, kind, word: string) =>
    kind === 'B'
      ? decodeText(word, 'base64')
      : decodeText(word.replace(/_/g, ' '), 'quoted-printable'),
  );
}

/** Parses a single-part UTF-8 message, which is what nodemailer sends for a text-only mail. */
export function parseMail(message: string): Mail {
  const bodyIndex = message.indexOf('\r\n\r\n');
  const headers = message.slice(0, bodyIndex).replace(/\r\n[ \t]+/g, ' ');
  const getHeader = (name: string): string =>
    new RegExp(`^${name}: (.*)$`, 'im').exec(headers)?.[1] ?? '';
  const text = decodeText(message.slice(bodyIndex + 4), getHeader('Content-Transfer-Encoding'));
  return { subject: decodeHeader(getHeader('Subject')), text: text.replace(/\r\n/g, '\n').trim() };
}
