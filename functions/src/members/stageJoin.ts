import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import { AppError } from '../../../src/features/errors/AppError';
import { MAX_MEMBER_COUNT } from '../../../src/features/groups/group';
import { stageActiveProfile } from '../accounts/stageActiveProfile';
import type { GroupDocument, MemberDocument } from '../database/documents';
import type { Loaded } from '../database/readDocuments';
import { stageMember } from '../groups/groupDocuments';
import { assertBelowActiveGroupLimit } from '../groups/groupLimits';
import { assertActive, assertNotBanned } from '../groups/readMembership';

/** From this size on, joins take the group's precondition, so a burst cannot pass the limit. */
const GUARDED_MEMBER_COUNT = MAX_MEMBER_COUNT - 100;

/** Adds `member` to `group`, or throws if a ban or a limit forbids it. */
export async function stageJoin(
  batch: WriteBatch,
  group: Loaded<GroupDocument>,
  member: MemberDocument,
): Promise<void> {
  const { memberCount, seriesId } = group.data;
  assertActive(group);
  if (memberCount >= MAX_MEMBER_COUNT) throw new AppError('groupFull');
  await Promise.all([
    assertNotBanned(seriesId, member.userId),
    assertBelowActiveGroupLimit(member.userId),
    stageActiveProfile(batch, member.userId),
  ]);

  stageMember(batch, seriesId, member);
  batch.update(
    group.ref,
    { memberCount: FieldValue.increment(1) },
    memberCount >= GUARDED_MEMBER_COUNT ? group.precondition : { exists: true },
  );
}
