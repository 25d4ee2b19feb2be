import type { CalendarDate } from '../dates/calendarDate';

export const GROUP_TYPES = ['quran', 'jawshan'] as const;
export const VISIBILITIES = ['private', 'public'] as const;
export const SPLIT_MODES = ['juz', 'pageRange'] as const;

export const MAX_MEMBER_COUNT = 2000;

export type GroupType = (typeof GROUP_TYPES)[number];
export type Visibility = (typeof VISIBILITIES)[number];
export type SplitMode = (typeof SPLIT_MODES)[number];
export type UnitStatus = 'free' | 'taken' | 'done';

/** The document `groups/{id}`. Times are epoch milliseconds here and Timestamps in Firestore. */
export type Group = {
  id: string;
  title: string;
  description: string;
  type: GroupType;
  visibility: Visibility;
  splitMode: SplitMode;
  /** Applies to the split mode 'pageRange'. */
  pagesPerUnit: number;
  creatorId: string;
  creatorName: string;
  inviteCode: string;
  status: 'active' | 'completed';
  dueDate: CalendarDate | null;
  seriesId: string;
  roundNumber: number;
  /** Starts the next round as soon as every unit is taken. */
  autoStartNextRound: boolean;
  /** The most unfinished units that one member may take in the series; null for no limit. */
  maxOpenUnitCount: number | null;
  closingHolderId: string | null;
  closingHolderName: string | null;
  memberCount: number;
  /** 604 pages, or 100 Jawshan sections. */
  totalPages: number;
  pagesRead: number;
  /** Pages read per juz or section, keyed by its index. A missing key means 0. */
  pagesReadByIndex: Record<string, number>;
  unitCount: number;
  freeUnitCount: number;
  doneUnitCount: number;
  createdAt: number;
  completedAt: number | null;
};

/** What members see of the document `series/{id}`. */
export type Series = { id: string; completedRoundCount: number };

export type RemovedMember = { userId: string; displayName: string };

/** The document `groups/{groupId}/members/{userId}`. */
export type Member = {
  groupId: string;
  userId: string;
  displayName: string;
  role: 'creator' | 'member';
  heldUnitIds: string[];
  joinedAt: number;
};

/** The document `groups/{groupId}/units/{id}`: a juz, a page range of one, or a Jawshan section. */
export type Unit = {
  id: string;
  groupId: string;
  /** Juz 1–30 or section 1–100. */
  index: number;
  /** A Jawshan section is one page long: startPage and endPage equal its index. */
  startPage: number;
  endPage: number;
  holderId: string | null;
  holderName: string | null;
  /** The relative without the app for whom the holder logs pages. */
  guestName: string | null;
  pagesRead: number;
  status: UnitStatus;
  /** Increases with every write, so a client can order a snapshot and a callable's response. */
  revision: number;
  /** The latest logPages and takeNextFreeUnit operations that the unit includes. */
  recentOperationIds: string[];
  updatedAt: number;
};

/** What a user may see of a group before joining it. */
export type GroupPreview = Pick<
  Group,
  | 'id'
  | 'title'
  | 'description'
  | 'type'
  | 'splitMode'
  | 'status'
  | 'creatorName'
  | 'dueDate'
  | 'memberCount'
  | 'totalPages'
  | 'pagesRead'
  | 'pagesReadByIndex'
  | 'freeUnitCount'
> & { isMember: boolean };
