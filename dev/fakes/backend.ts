import type { Profile } from '../../src/features/accounts/profile';
import type { Group, Member, Unit } from '../../src/features/groups/group';
import { listIndexRanges } from '../../src/features/groups/planUnits';
import type { Account, AuthService } from '../../src/services/accounts';
import type { BackendServices } from '../../src/services/services';
import type { Observer, Unsubscribe } from '../../src/services/subscription';
import { createFakePush } from './push';

const PROFILE: Profile = {
  id: 'reader',
  email: 'reader@example.com',
  displayName: 'Reader',
  language: 'en',
  theme: 'system',
  pushToken: null,
  createdAt: 0,
  isDeleting: false,
};

const GROUP: Group = {
  id: 'family',
  title: 'Family hatim',
  description: '',
  type: 'quran',
  visibility: 'private',
  splitMode: 'juz',
  pagesPerUnit: 20,
  creatorId: PROFILE.id,
  creatorName: PROFILE.displayName,
  inviteCode: 'ABCD2345',
  status: 'active',
  dueDate: null,
  seriesId: 'family',
  roundNumber: 1,
  autoStartNextRound: false,
  maxOpenUnitCount: null,
  closingHolderId: null,
  closingHolderName: null,
  memberCount: 1,
  totalPages: 604,
  pagesRead: 0,
  pagesReadByIndex: {},
  unitCount: 30,
  freeUnitCount: 29,
  doneUnitCount: 0,
  createdAt: 0,
  completedAt: null,
};

const MEMBER: Member = {
  groupId: GROUP.id,
  userId: PROFILE.id,
  displayName: PROFILE.displayName,
  role: 'creator',
  heldUnitIds: ['1'],
  joinedAt: 0,
};

const UNITS = listIndexRanges('quran').map((range): Unit => {
  const isHeld = MEMBER.heldUnitIds.includes(String(range.index));
  return {
    ...range,
    id: String(range.index),
    groupId: GROUP.id,
    holderId: isHeld ? PROFILE.id : null,
    holderName: isHeld ? PROFILE.displayName : null,
    guestName: null,
    pagesRead: 0,
    status: isHeld ? 'taken' : 'free',
    revision: 0,
    recentOperationIds: [],
    updatedAt: 0,
  };
});

/** Returns a `watch…` method that reports `snapshot` to its last argument, the observer. */
function createWatcher<Data>(snapshot: Data): (...parameters: unknown[]) => Unsubscribe {
  return (...parameters) => {
    const timer = setTimeout(() => (parameters.at(-1) as Observer<Data>).next(snapshot), 0);
    return () => clearTimeout(timer);
  };
}

/** Returns a service on which every method that `methods` lacks resolves and does nothing. */
function completeService<Service extends object>(methods: Partial<NoInfer<Service>>): Service {
  return new Proxy(methods as Service, {
    get: (service, name) => Reflect.get(service, name) ?? (async () => undefined),
  });
}

function createAuthService(): AuthService {
  let reportAccount: (account: Account | null) => void;
  return completeService<AuthService>({
    watchAccount: listener => {
      reportAccount = listener;
      listener(null);
      return () => undefined;
    },
    signIn: async () => reportAccount({ userId: PROFILE.id, email: PROFILE.email }),
  });
}

/** A read-only server: any password signs in one user, who holds juz 1 of the group "family". */
export function createFakeBackend(): BackendServices {
  return {
    auth: createAuthService(),
    profiles: completeService({ watchProfile: createWatcher(PROFILE) }),
    discover: completeService({ searchGroups: async () => ({ groups: [], loadNextPage: null }) }),
    groups: completeService({
      watchMyGroups: createWatcher([GROUP]),
      watchMyOpenUnits: createWatcher(UNITS.filter(unit => unit.status === 'taken')),
      watchGroup: createWatcher(GROUP),
      watchUnits: createWatcher(UNITS),
      watchMembers: createWatcher([MEMBER]),
      watchSeries: createWatcher(null),
    }),
    habits: { watchHabits: createWatcher({ readingDates: [], badgeAwards: {} }) },
    preferences: completeService({ watchPreference: createWatcher(null) }),
    inbox: completeService({ watchNotifications: createWatcher([]) }),
    push: createFakePush(),
    reconnect: async () => undefined,
  };
}
