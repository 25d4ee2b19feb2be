import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import type { BadgeAwards, BadgeCode } from '../../../src/features/habits/badges';
import { commitWithRetry } from '../database/commitWithRetry';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';

const USERS_PER_BATCH = 100;

export function getBadgesRef(userId: string): DocumentReference<BadgeAwards<Timestamp>> {
  return collections.habits(userId).doc('badges') as DocumentReference;
}

/** Awards each of `codes` that a user lacks, in one batch. Skips marked and deleted accounts. */
export function awardBadges(userIds: string[], codes: BadgeCode[]): Promise<void> {
  return commitWithRetry(async batch => {
    const [profiles, badgeDocuments] = await Promise.all([
      readDocuments(...userIds.map(userId => collections.users().doc(userId))),
      readDocuments(...userIds.map(getBadgesRef)),
    ]);
    profiles.forEach((profile, index) => {
      const badges = badgeDocuments[index];
      const newCodes = codes.filter(code => !badges?.data[code]);
      if (!profile || profile.data.isDeleting || newCodes.length === 0) return;

      const awards = Object.fromEntries(newCodes.map(code => [code, Timestamp.now()]));
      if (badges) batch.update(badges.ref, awards, badges.precondition);
      else batch.create(getBadgesRef(profile.id), awards);
      // Changes nothing; its precondition fails the batch if a deletion started after the read.
      batch.update(profile.ref, { isDeleting: false }, profile.precondition);
    });
  });
}

/** Awards the badge to every member of the completed group `groupId`. Idempotent. */
export async function awardFirstGroupBadge(groupId: string): Promise<void> {
  const memberIds = (await collections.members(groupId).select().get()).docs.map(({ id }) => id);
  for (let offset = 0; offset < memberIds.length; offset += USERS_PER_BATCH) {
    await awardBadges(memberIds.slice(offset, offset + USERS_PER_BATCH), ['firstGroup']);
  }
}
