/** A synchronous string store. Each `set` and `remove` is atomic; a sequence of them is not. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

export interface KeyValueStoreFactory {
  /** Creates the store if it is absent. A wrong `encryptionKey` yields an empty store. */
  openStore(options: { id: string; encryptionKey?: string }): KeyValueStore;
  /** Deletes the files of a store that this process has not opened. */
  deleteStore(id: string): void;
}
