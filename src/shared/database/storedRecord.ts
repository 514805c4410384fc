import type { ZodType } from 'zod';

import { parseJson } from './parseJson';
import type { KeyValueStore } from '../services/services';

type ReadResult<Value> =
  { status: 'read'; value: Value } | { status: 'missing' } | { status: 'unreadable' };

/** One JSON value in the key-value store. An unreadable value is copied aside, never lost. */
export function defineStoredRecord<Value>(key: string, schema: ZodType<Value>) {
  async function read(store: KeyValueStore): Promise<ReadResult<Value>> {
    try {
      const json = await store.getItem(key);
      if (json === null) return { status: 'missing' };
      const value = parseJson(json, schema);
      return value === null ? { status: 'unreadable' } : { status: 'read', value };
    } catch {
      return { status: 'unreadable' };
    }
  }

  async function write(store: KeyValueStore, value: Value): Promise<void> {
    const previousJson = await store.getItem(key);
    if (previousJson !== null && parseJson(previousJson, schema) === null) {
      await store.setItem(`${key}.unreadable`, previousJson);
    }
    await store.setItem(key, JSON.stringify(value));
  }

  return { read, write };
}
