import { z } from 'zod';
import { documentIdSchema, groupReferenceSchema } from '../groups/groupRequests';

export const REPORT_REASONS = ['spam', 'offensive', 'harassment', 'other'] as const;

export const createReportSchema = groupReferenceSchema.extend({
  /** The reported member. Without it the report is about the group. */
  userId: documentIdSchema.optional(),
  reason: z.enum(REPORT_REASONS),
});

export type ReportReason = (typeof REPORT_REASONS)[number];
export type CreateReportInput = z.input<typeof createReportSchema>;
