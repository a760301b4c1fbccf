import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Observable } from './observable';
import { readJson, type StorageContext } from './storageContext';

/** An encrypted value that stays on this device and is not synced. */
export interface LocalValue<T> extends Observable<T> {
  setValue(value: T): void;
}

export function createLocalValue<T>(
  context: StorageContext,
  { name, schema, defaultValue }: { name: string; schema: z.ZodType<T>; defaultValue: T },
): LocalValue<T> {
  const key = `local/${name}`;
  const changeCounter = createStore<number>(() => 0);
  let cachedValue: T | undefined;

  function setCachedValue(value: T | undefined): void {
    cachedValue = value;
    changeCounter.setState((count) => count + 1);
  }

  context.addResetListener(() => setCachedValue(undefined));

  return {
    subscribe: changeCounter.subscribe,

    getSnapshot() {
      if (cachedValue === undefined) {
        const storedValue = readJson(context.getStore(), key, schema);
        cachedValue = storedValue === undefined ? defaultValue : storedValue;
      }
      return cachedValue;
    },

    setValue(value) {
      // The read throws for an unreadable value, which must not be overwritten.
      readJson(context.getStore(), key, schema);
      const validValue = schema.parse(value);
      context.getStore().set(key, JSON.stringify(validValue));
      setCachedValue(validValue);
    },
  };
}
