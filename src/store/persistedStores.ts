import { useAccountStore } from './accountStore';
import { useDownloadStore } from './downloadStore';
import { useBlockedUsersStore } from './blockedUsersStore';
import { useAccountRemindersStore, useAlertSettingsStore } from './alertStore';
import { useBookmarkStore } from './bookmarkStore';
import { useCelebratedBadgesStore } from './celebratedBadgesStore';
import { useCountedPagesStore } from './countedPagesStore';
import type { Persistable } from './createPersistedStore';
import { useJawshanDisplayStore, useJawshanProgressStore } from './jawshanStore';
import { usePendingLinkStore } from './pendingLinkStore';
import { usePlanStore } from './planStore';
import { usePositionStore } from './positionStore';
import { usePrayerStore } from './prayerStore';
import { useReaderSettingsStore } from './readerSettingsStore';
import { useRecitationStore } from './recitationStore';
import { useSettingsStore } from './settingsStore';

/** Belong to the phone. Loaded before the first screen. */
export const DEVICE_STORES: Persistable[] = [
  useAccountStore,
  useSettingsStore,
  usePendingLinkStore,
  useRecitationStore,
  useDownloadStore,
  usePrayerStore,
  useAlertSettingsStore,
  useAccountRemindersStore,
  useReaderSettingsStore,
  useJawshanDisplayStore,
];

/** Belong to the signed-in account. Loaded at sign-in and erased at sign-out. */
export const ACCOUNT_STORES: Persistable[] = [
  usePositionStore,
  useBookmarkStore,
  useCountedPagesStore,
  usePlanStore,
  useCelebratedBadgesStore,
  useJawshanProgressStore,
  useBlockedUsersStore,
];
