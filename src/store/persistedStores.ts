import type { Persistable } from './createPersistedStore';
import { usePendingLinkStore } from './pendingLinkStore';
import { useSettingsStore } from './settingsStore';

/** Belong to the phone. Loaded before the first screen. */
export const DEVICE_STORES: Persistable[] = [useSettingsStore, usePendingLinkStore];

/** Belong to the signed-in account. Loaded at sign-in and erased at sign-out. */
export const ACCOUNT_STORES: Persistable[] = [];
