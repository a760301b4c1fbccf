import type { StringStorage } from '../fakes/stringStorage';

/** Keeps the entries of one fake device in localStorage. */
export function createBrowserStorage(deviceName: string): StringStorage {
  const prefix = `sorrel/${deviceName}/`;
  return {
    get: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
