/** The device keychain. */
export interface SecureStore {
  /** Resolves to null for an absent entry, and rejects when the keychain cannot be read. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
