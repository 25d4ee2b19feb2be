import type { Timestamp } from 'firebase-admin/firestore';
import type { ReportReason } from '../../../src/features/discover/report';

/** The document `reports/{id}`. */
export type ReportDocument = {
  seriesId: string;
  groupId: string;
  reporterId: string;
  /** Null if the report is about the group. */
  reportedUserId: string | null;
  reason: ReportReason;
  /** Set by the publisher. A reviewed report no longer counts toward hiding the group. */
  isReviewed: boolean;
  createdAt: Timestamp;
};
