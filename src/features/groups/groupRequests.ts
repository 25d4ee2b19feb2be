import { z } from 'zod';
import { displayNameSchema } from '../accounts/profile';
import { calendarDateSchema } from '../dates/calendarDate';
import { PAGE_COUNT } from '../quran/juzPages';
import { createSingleLineSchema } from '../text/singleLineSchema';
import { GROUP_TYPES, MAX_MEMBER_COUNT, SPLIT_MODES, VISIBILITIES, type Unit } from './group';
import { inviteCodeSchema } from './inviteCode';
import { DEFAULT_PAGES_PER_UNIT, MAX_JUZ_PAGE_COUNT, MAX_PAGES_PER_UNIT } from './planUnits';

const MAX_TITLE_LENGTH = 60;
const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_OPEN_UNIT_LIMIT = 30;

/** Safe as one segment of a Firestore path. */
export const documentIdSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/);

/** The settings that the creator can change later. */
export const groupSettingsSchema = z.object({
  title: createSingleLineSchema(MAX_TITLE_LENGTH, {
    required: 'titleRequired',
    tooLong: 'titleTooLong',
  }),
  description: z.string().trim().max(MAX_DESCRIPTION_LENGTH, 'descriptionTooLong'),
  visibility: z.enum(VISIBILITIES),
  dueDate: calendarDateSchema.nullable(),
  autoStartNextRound: z.boolean(),
  maxOpenUnitCount: z.int().min(1).max(MAX_OPEN_UNIT_LIMIT).nullable(),
});

export const createGroupSchema = groupSettingsSchema
  .partial({ description: true, dueDate: true, autoStartNextRound: true, maxOpenUnitCount: true })
  .extend({
    type: z.enum(GROUP_TYPES),
    splitMode: z.enum(SPLIT_MODES),
    pagesPerUnit: z.int().min(1).max(MAX_PAGES_PER_UNIT).optional(),
    /** A repeated call with the same id returns the group that the first call created. */
    operationId: documentIdSchema.optional(),
  });

export const DEFAULT_GROUP_SETTINGS = {
  description: '',
  type: 'quran',
  visibility: 'private',
  splitMode: 'juz',
  pagesPerUnit: DEFAULT_PAGES_PER_UNIT,
  dueDate: null,
  autoStartNextRound: false,
  maxOpenUnitCount: null,
} satisfies Omit<CreateGroupInput, 'title'>;

export const groupPreviewSchema = z.object({ inviteCode: inviteCodeSchema });
export const groupReferenceSchema = z.object({ groupId: documentIdSchema });
export const joinGroupSchema = z.union([groupPreviewSchema, groupReferenceSchema]);
export const unitReferenceSchema = groupReferenceSchema.extend({ unitId: documentIdSchema });
export const memberReferenceSchema = groupReferenceSchema.extend({ userId: documentIdSchema });

export const releaseUnitSchema = unitReferenceSchema.extend({
  /** Splits the unit: the pages read stay done and only the rest becomes free. */
  keepPagesRead: z.boolean().optional(),
});

export const updateGroupSchema = groupReferenceSchema.extend(groupSettingsSchema.shape);

export const removeMemberSchema = memberReferenceSchema.extend({
  keepFinishedUnits: z.boolean().optional(),
});

export const startNextRoundSchema = groupReferenceSchema.extend({
  dueDate: calendarDateSchema.nullish(),
  /** Gives every holder the juz or section after the one that they held. */
  rotatesUnits: z.boolean().optional(),
});

const pageSchema = z.int().min(1).max(PAGE_COUNT);
const pageRangeSchema = z.object({ startPage: pageSchema, endPage: pageSchema });

export const takeRangeSchema = groupReferenceSchema
  .extend(pageRangeSchema.shape)
  .refine(range => range.startPage <= range.endPage, 'invalidRange');

export const takeNextFreeUnitSchema = groupReferenceSchema.extend({
  /** A repeated call with the same id returns the unit that the first call took. */
  operationId: documentIdSchema,
});

export const splitUnitSchema = unitReferenceSchema.extend({
  ranges: z.array(pageRangeSchema).min(2).max(MAX_JUZ_PAGE_COUNT),
});

export const guestSchema = z.object({ guestName: displayNameSchema });

export const assignUnitSchema = z.union([
  unitReferenceSchema.extend({ userId: documentIdSchema }).strict(),
  unitReferenceSchema.extend(guestSchema.shape).strict(),
]);

export const shareOutUnitsSchema = groupReferenceSchema.extend({
  userIds: z
    .array(documentIdSchema)
    .min(1)
    .max(MAX_MEMBER_COUNT)
    .overwrite(userIds => [...new Set(userIds)]),
});

const pageLogSchema = z.object({ operationId: documentIdSchema, localDate: calendarDateSchema });
const unitLogSchema = pageLogSchema.extend({
  ...unitReferenceSchema.shape,
  /** The unit's last page when the log was queued. A release can lower it before the log arrives. */
  endPage: pageSchema.optional(),
});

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
export type GroupReference = z.input<typeof groupReferenceSchema>;
export type GroupSettings = z.input<typeof groupSettingsSchema>;
export type UpdateGroupInput = z.input<typeof updateGroupSchema>;
export type RemoveMemberInput = z.input<typeof removeMemberSchema>;
export type StartNextRoundInput = z.input<typeof startNextRoundSchema>;
export type TakeRangeInput = z.input<typeof takeRangeSchema>;
export type TakeNextFreeUnitInput = z.input<typeof takeNextFreeUnitSchema>;
export type SplitUnitInput = z.input<typeof splitUnitSchema>;
export type AssignUnitInput = z.input<typeof assignUnitSchema>;
export type ShareOutUnitsInput = z.input<typeof shareOutUnitsSchema>;
export type LogPagesInput = z.input<typeof logPagesSchema>;

/** The units that a call changed, in their state after it. */
export type ChangedUnits = { units: Unit[] };
