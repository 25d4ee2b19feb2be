import type { Group, GroupPreview, Member, Unit } from '../features/groups/group';
import type {
  ChangedUnits,
  CreatedGroup,
  CreateGroupInput,
  JoinGroupInput,
  LogPagesInput,
  MemberReference,
  ReleaseUnitInput,
  UnitReference,
} from '../features/groups/groupRequests';
import type { Observer, Unsubscribe } from './subscription';

/** Watchers report only data that the server has confirmed. Calls reject with an AppError. */
export type GroupService = {
  watchMyGroups: (userId: string, observer: Observer<Group[]>) => Unsubscribe;
  /** The user's unfinished units in all groups. */
  watchMyOpenUnits: (userId: string, observer: Observer<Unit[]>) => Unsubscribe;
  watchGroup: (groupId: string, observer: Observer<Group>) => Unsubscribe;
  watchUnits: (groupId: string, observer: Observer<Unit[]>) => Unsubscribe;
  /** The first `memberLimit` members in order of joining. */
  watchMembers: (groupId: string, memberLimit: number, observer: Observer<Member[]>) => Unsubscribe;
  createGroup: (input: CreateGroupInput) => Promise<CreatedGroup>;
  getGroupPreview: (input: { inviteCode: string }) => Promise<GroupPreview>;
  joinGroup: (input: JoinGroupInput) => Promise<{ groupId: string }>;
  takeUnit: (input: UnitReference) => Promise<ChangedUnits>;
  releaseUnit: (input: ReleaseUnitInput) => Promise<ChangedUnits>;
  logPages: (input: LogPagesInput) => Promise<ChangedUnits>;
  transferClosingPrayer: (input: MemberReference) => Promise<void>;
};
