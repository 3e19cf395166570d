import { Mutex } from 'async-mutex';
import Joi, { type Schema } from 'joi';

import type { Platform } from '@/src/types/platform';

export interface StoredValue<Value> {
  getValue(): Value;
  /** Keeps the previous value when the write fails. Concurrent updates apply in call order. */
  updateValue(update: (current: Value) => Value): Promise<Value>;
}

interface StoredValueDefinition<Value> {
  key: string;
  schema: Schema<Value>;
  /** Used when the key is absent or its JSON is invalid. */
  defaultValue: Value;
}

/** Loads one validated JSON value from the key-value store, and keeps it in memory. */
export async function loadStoredValue<Value>(
  { keyValueStore, system }: Pick<Platform, 'keyValueStore' | 'system'>,
  { key, schema, defaultValue }: StoredValueDefinition<Value>,
): Promise<StoredValue<Value>> {
  const mutex = new Mutex();
  const json = await keyValueStore.getItem(key);
  let value = defaultValue;
  try {
    value = json === null ? defaultValue : Joi.attempt(JSON.parse(json), schema);
  } catch (error) {
    system.logError(new Error(`Stored value "${key}" is invalid`, { cause: error }));
  }

  return {
    getValue: () => value,
    updateValue: update =>
      mutex.runExclusive(async () => {
        const nextValue = update(value);
        await keyValueStore.setItem(key, JSON.stringify(nextValue));
        value = nextValue;
        return nextValue;
      }),
  };
}
