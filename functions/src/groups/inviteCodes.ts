import { randomInt } from 'node:crypto';
import { AppError } from '../../../src/features/errors/AppError';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '../../../src/features/groups/inviteCode';
import { commitWithRetry } from '../database/commitWithRetry';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';
import { checkRateLimit } from '../limits/rateLimit';
import { findOpenRound } from '../rounds/findOpenRound';
import { readLatestRound } from '../rounds/readRounds';
import { WRONG_INVITE_CODE_LIMIT } from './groupLimits';

/** Every code has a digit, which tells it from the words of a pasted chat message. */
export function generateInviteCode(): string {
  const code = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
  return /\d/.test(code) ? code : generateInviteCode();
}

async function countWrongCode(userId: string): Promise<void> {
  await commitWithRetry(async batch => {
    const stageWrongCode = await checkRateLimit(WRONG_INVITE_CODE_LIMIT, userId);
    stageWrongCode(batch);
  });
}

/**
 * Automatic rounds fill oldest first. A round that the creator started supersedes the earlier ones:
 * the next round copies only its members.
 */
async function findInvitedRoundId(seriesId: string): Promise<string> {
  const latestRound = await readLatestRound(seriesId);
  if (!latestRound) throw new AppError('groupNotFound');
  const { status, autoStartNextRound } = latestRound.data;
  if (status === 'active' && !autoStartNextRound) return latestRound.id;
  return ((await findOpenRound(seriesId)) ?? latestRound).id;
}

/** Returns the id of the round that `inviteCode` leads to. A wrong code counts against `userId`. */
export async function resolveInviteCode(inviteCode: string, userId: string): Promise<string> {
  const [[invite]] = await Promise.all([
    readDocuments(collections.inviteCodes().doc(inviteCode)),
    checkRateLimit(WRONG_INVITE_CODE_LIMIT, userId),
  ]);
  if (!invite) {
    await countWrongCode(userId);
    throw new AppError('inviteCodeNotFound');
  }

  return findInvitedRoundId(invite.data.seriesId);
}
