import { z } from 'zod';
import { normalizeDigits } from '../text/normalizeDigits';

/** Omits 0, 1, I, L and O, which readers confuse. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 8;
const MAX_MESSAGE_LENGTH = 10_000;

const CHARACTER = `[${INVITE_CODE_ALPHABET}]`;
const CODE_IN_LINK = new RegExp(`join/(${CHARACTER}{8})(?![a-z0-9])`, 'i');
const WHOLE_CODE = new RegExp(`^${CHARACTER}{8}$`, 'i');
const CODE_SOURCE = `\\b${CHARACTER}{4}[ -]?${CHARACTER}{4}\\b`;

function removeSeparators(text: string): string {
  return text.replace(/[\s\-–.\u200e\u200f]/g, '');
}

/** Ordinary words can match the pattern, so a candidate with a digit or in upper case ranks first. */
function findCodeInMessage(message: string): string | undefined {
  const lookahead = new RegExp(`(?=(${CODE_SOURCE}))`, 'gi');
  const candidates = [...message.matchAll(lookahead)].map(match => match[1] ?? '').reverse();
  const upperCaseCandidates = candidates.filter(candidate => !/[a-z]/.test(candidate));
  const hasDigit = (candidate: string): boolean => /\d/.test(candidate);
  return (
    upperCaseCandidates.find(hasDigit) ??
    upperCaseCandidates[0] ??
    candidates.find(hasDigit) ??
    candidates[0]
  );
}

/** Finds the invite code in a typed code, a link or a whole chat message. */
export function extractInviteCode(input: string): string | null {
  if (input.length > MAX_MESSAGE_LENGTH) return null;
  const text = normalizeDigits(input);
  const code =
    CODE_IN_LINK.exec(text)?.[1] ??
    WHOLE_CODE.exec(removeSeparators(text))?.[0] ??
    findCodeInMessage(text);
  return code ? removeSeparators(code).toUpperCase() : null;
}

export const inviteCodeSchema = z
  .string()
  .overwrite(text => extractInviteCode(text) ?? '')
  .length(INVITE_CODE_LENGTH, 'inviteCodeFormat');

export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

export function buildInviteLink(inviteBaseUrl: string, code: string): string {
  return `${inviteBaseUrl}/join/${code}`;
}
