import type { Timestamp } from 'firebase-admin/firestore';
import type { Profile } from '../../../src/features/accounts/profile';
import type { CalendarDate } from '../../../src/features/dates/calendarDate';
import type { DiscoverFields } from '../../../src/features/discover/searchTerms';
import type { Group, Member, Series, Unit } from '../../../src/features/groups/group';
import type { NotificationPayload } from '../../../src/features/notifications/notification';

/** The stored form of `Model`: no `id` field, and Timestamps for the epoch milliseconds. */
type Stored<Model, TimeField extends keyof Model> = Omit<Model, 'id' | TimeField> & {
  [Field in TimeField]: null extends Model[Field] ? Timestamp | null : Timestamp;
};

export type ProfileDocument = Stored<Profile, 'createdAt'> & {
  /** Set together with `isDeleting`. */
  deletionStartedAt?: Timestamp;
};

export type MemberDocument = Stored<Member, 'joinedAt'>;
export type UnitDocument = Stored<Unit, 'updatedAt'>;

export type GroupDocument = Stored<Group, 'createdAt' | 'completedAt'> &
  DiscoverFields & {
    /** The holder of the unit that was finished last. */
    lastFinisherId: string | null;
  };

export type SeriesDocument = Omit<Series, 'id'> & {
  inviteCode: string;
  /** The highest number so far; that round may have been deleted. */
  latestRoundNumber: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
};

/** Names the round that the user joined last; rules cannot search the rounds for a member. */
export type JoinedSeriesDocument = { groupId: string };

export type InviteCodeDocument = { seriesId: string };
export type BanDocument = { userId: string };
export type HabitSummaryDocument = { readingDates: CalendarDate[] };

export type ReadingLogDocument = {
  userId: string;
  groupId: string | null;
  unitId: string | null;
  /** The change after clamping; negative for an undo, and 0 for the pages of a guest. */
  pages: number;
  date: CalendarDate;
  createdAt: Timestamp;
};

export type NotificationDocument = NotificationPayload & {
  createdAt: Timestamp;
  readAt: Timestamp | null;
  /** The id of the message that created the document, and those of the takes merged into it. */
  messageIds: string[];
};

/** A message that was committed with its cause and has not been sent to every recipient yet. */
export type OutboxDocument = {
  recipientIds: string[];
  payload: NotificationPayload;
  createdAt: Timestamp;
};

export type RateLimitDocument = {
  subjectId: string;
  /** Epoch milliseconds of the counted events. */
  eventTimes: number[];
  /** When the last event leaves the longest window. A TTL policy then deletes the document. */
  expiresAt: Timestamp;
};
