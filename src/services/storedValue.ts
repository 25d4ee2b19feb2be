import { z } from 'zod';
import type { KeyValueStorage } from './device';

export type StoredFormat<T> = { key: string; version: number; schema: z.ZodType<T> };

export type StoredValue<T> = {
  /** Resolves to null if the value is absent or damaged; rejects if the storage fails. */
  read: () => Promise<T | null>;
  write: (value: T) => Promise<void>;
};

export type StoredList<T> = {
  /** Resolves to the items that are intact; rejects if the storage fails. */
  read: () => Promise<{ items: T[]; isDamaged: boolean }>;
  write: (items: T[]) => Promise<void>;
};

type TextStorage = Pick<KeyValueStorage, 'getItem' | 'setItem'>;

/** Converts between a value and the JSON `{ version, value }`. Damaged text parses to null. */
function createCodec<T>({ key, version, schema }: StoredFormat<T>): {
  parse: (text: string) => T | null;
  stringify: (value: T) => string;
} {
  const envelopeSchema = z.object({ version: z.literal(version), value: schema });
  return {
    parse: text => {
      try {
        return envelopeSchema.parse(JSON.parse(text)).value;
      } catch (error) {
        console.warn(`The stored value "${key}" is not valid for version ${version}.`, error);
        return null;
      }
    },
    stringify: value => JSON.stringify({ version, value }),
  };
}

export function createStoredValue<T>(
  storage: TextStorage,
  format: StoredFormat<T>,
): StoredValue<T> {
  const codec = createCodec(format);
  return {
    read: async () => {
      const text = await storage.getItem(format.key);
      return text === null ? null : codec.parse(text);
    },
    write: value => storage.setItem(format.key, codec.stringify(value)),
  };
}

/** Stores one item a line, so that damage to one keeps the others. `format` describes an item. */
export function createStoredList<T>(storage: TextStorage, format: StoredFormat<T>): StoredList<T> {
  const codec = createCodec(format);
  return {
    read: async () => {
      const text = await storage.getItem(format.key);
      const lines = text ? text.split('\n') : [];
      const items = lines.map(codec.parse).filter(item => item !== null);
      return { items, isDamaged: items.length < lines.length };
    },
    write: items => storage.setItem(format.key, items.map(codec.stringify).join('\n')),
  };
}
