import type { Observer, Unsubscribe } from './subscription';

export type PreferenceName = 'position' | 'bookmarks' | 'plan' | 'jawshan' | 'blockedUsers';

/** The documents `users/{uid}/preferences/{name}`, which only their owner reads and writes. */
export type PreferenceService = {
  /** Reports null while the document does not exist. */
  watchPreference: (
    userId: string,
    name: PreferenceName,
    observer: Observer<object | null>,
  ) => Unsubscribe;
  savePreference: (userId: string, name: PreferenceName, value: object) => Promise<void>;
};
