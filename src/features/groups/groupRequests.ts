import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { PAGE_COUNT } from '../quran/juzPages';
import { createSingleLineSchema } from '../text/singleLineSchema';
import { GROUP_TYPES, SPLIT_MODES, VISIBILITIES, type Unit } from './group';
import { inviteCodeSchema } from './inviteCode';
import { MAX_PAGES_PER_UNIT } from './planUnits';

export const MAX_TITLE_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 500;

/** Safe as one segment of a Firestore path. */
export const documentIdSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/);

export const createGroupSchema = z.object({
  title: createSingleLineSchema(MAX_TITLE_LENGTH, {
    required: 'titleRequired',
    tooLong: 'titleTooLong',
  }),
  description: z.string().trim().max(MAX_DESCRIPTION_LENGTH, 'descriptionTooLong').optional(),
  type: z.enum(GROUP_TYPES),
  visibility: z.enum(VISIBILITIES),
  splitMode: z.enum(SPLIT_MODES),
  pagesPerUnit: z.int().min(1).max(MAX_PAGES_PER_UNIT).optional(),
  dueDate: calendarDateSchema.nullish(),
  /** A repeated call with the same id returns the group that the first call created. */
  operationId: documentIdSchema.optional(),
});

export const groupPreviewSchema = z.object({ inviteCode: inviteCodeSchema });
export const groupReferenceSchema = z.object({ groupId: documentIdSchema });
export const joinGroupSchema = z.union([groupPreviewSchema, groupReferenceSchema]);
export const unitReferenceSchema = groupReferenceSchema.extend({ unitId: documentIdSchema });
export const memberReferenceSchema = groupReferenceSchema.extend({ userId: documentIdSchema });

export const releaseUnitSchema = unitReferenceSchema.extend({
  /** Splits the unit: the pages read stay done and only the rest becomes free. */
  keepPagesRead: z.boolean().optional(),
});

const pageLogSchema = z.object({ operationId: documentIdSchema, localDate: calendarDateSchema });
const unitLogSchema = pageLogSchema.extend(unitReferenceSchema.shape);

export const logPagesSchema = z.union([
  unitLogSchema.extend({ pageDelta: z.int() }).strict(),
  unitLogSchema.extend({ pagesRead: z.int() }).strict(),
  pageLogSchema.extend({ pageDelta: z.int().min(1).max(PAGE_COUNT) }).strict(),
]);

export type CreateGroupInput = z.input<typeof createGroupSchema>;
export type CreatedGroup = { groupId: string; inviteCode: string };
export type JoinGroupInput = z.input<typeof joinGroupSchema>;
export type UnitReference = z.input<typeof unitReferenceSchema>;
export type MemberReference = z.input<typeof memberReferenceSchema>;
export type ReleaseUnitInput = z.input<typeof releaseUnitSchema>;
export type LogPagesInput = z.input<typeof logPagesSchema>;

/** The units that a call changed, in their state after it. */
export type ChangedUnits = { units: Unit[] };
