import { z } from 'zod';
import type { KeyValueStorage } from './device';

export type StoredFormat<T> = { key: string; version: number; schema: z.ZodType<T> };

export type StoredValue<T> = {
  /** Resolves to null if the value is absent or damaged; rejects if the storage fails. */
  read: () => Promise<T | null>;
  write: (value: T) => Promise<void>;
};

/** One value stored as the JSON `{ version, value }`. */
export function createStoredValue<T>(
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>,
  { key, version, schema }: StoredFormat<T>,
): StoredValue<T> {
  const envelopeSchema = z.object({ version: z.literal(version), value: schema });
  return {
    read: async () => {
      const text = await storage.getItem(key);
      if (text === null) return null;
      try {
        return envelopeSchema.parse(JSON.parse(text)).value;
      } catch (error) {
        console.warn(`The stored value "${key}" is not valid for version ${version}.`, error);
        return null;
      }
    },
    write: value => storage.setItem(key, JSON.stringify({ version, value })),
  };
}
