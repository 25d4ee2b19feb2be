import type { KeyValueStorage } from './device';

export type AccountStorage = Omit<KeyValueStorage, 'getAllKeys'> & {
  /** Removes every key of the account and ignores later writes. */
  erase: () => Promise<void>;
};

export function getAccountKeyPrefix(userId: string): string {
  return `account/${userId}/`;
}

/** The part of `storage` that belongs to one account. */
export function createAccountStorage(storage: KeyValueStorage, userId: string): AccountStorage {
  const prefix = getAccountKeyPrefix(userId);
  let isErased = false;
  return {
    getItem: key => storage.getItem(prefix + key),
    setItem: async (key, value) => {
      if (!isErased) await storage.setItem(prefix + key, value);
    },
    removeItem: key => storage.removeItem(prefix + key),
    erase: async () => {
      isErased = true;
      const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
      await Promise.all(keys.map(key => storage.removeItem(key)));
    },
  };
}
