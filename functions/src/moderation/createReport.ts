import { Timestamp } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { createReportSchema } from '../../../src/features/discover/report';
import { AppError } from '../../../src/features/errors/AppError';
import { createCallable } from '../callables/createCallable';
import { commitWithRetry } from '../database/commitWithRetry';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';
import { readMembership } from '../groups/readMembership';
import { checkRateLimit, type RateLimit } from '../limits/rateLimit';

const REVIEW_REPORT_COUNT = 3;

const REPORT_LIMIT: RateLimit = {
  name: 'report',
  windows: [{ durationMs: 10 * 60_000, maxCount: 10, reason: 'rateLimited' }],
};

/** Takes the series out of Discover if enough users have reported it since its last review. */
async function hideIfOftenReported(seriesId: string): Promise<void> {
  const openReports = await collections
    .reports()
    .where('seriesId', '==', seriesId)
    .where('reportedUserId', '==', null)
    .where('isReviewed', '==', false)
    .count()
    .get();
  if (openReports.data().count < REVIEW_REPORT_COUNT) return;

  await commitWithRetry(async batch => {
    const latestRounds = await collections
      .groups()
      .where('seriesId', '==', seriesId)
      .where('isLatestRound', '==', true)
      .select()
      .get();
    for (const { ref } of latestRounds.docs) batch.update(ref, { isUnderReview: true });
  });
}

/** Reports a group, or a member of the caller's group. A repeated report counts once. */
export const createReport = createCallable(createReportSchema, async (input, caller) => {
  const { groupId, userId: reportedUserId = null, reason } = input;
  const { group, member } = await readMembership(groupId, caller.userId);
  const { seriesId, visibility } = group.data;
  if (!member && visibility !== 'public') throw new AppError('groupNotFound');
  if (reportedUserId) {
    if (!member) throw new AppError('notMember');
    if (reportedUserId === caller.userId) throw new AppError('invalidInput');
    const [target] = await readDocuments(collections.members(groupId).doc(reportedUserId));
    if (!target) throw new AppError('targetNotMember');
  }

  const reportId = [seriesId, caller.userId, reportedUserId ?? 'group'].join('_');
  const reportRef = collections.reports().doc(reportId);
  await commitWithRetry(async batch => {
    const [report] = await readDocuments(reportRef);
    if (report) return;
    const stageReport = await checkRateLimit(REPORT_LIMIT, caller.userId);
    stageReport(batch);
    batch.create(reportRef, {
      seriesId,
      groupId,
      reporterId: caller.userId,
      reportedUserId,
      reason,
      isReviewed: false,
      createdAt: Timestamp.now(),
    });
  });
  logger.warn('A report awaits review.', { groupId, reason });

  // Counting after the commit lets the last of several concurrent reports see them all.
  if (!reportedUserId) await hideIfOftenReported(seriesId);
});
