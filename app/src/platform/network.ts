export interface Network {
  /**
   * Calls `listener` when the phone loses, gains or switches its network. `isOnline` does not
   * imply that the server is reachable. Returns the unsubscribe function.
   */
  addChangeListener(listener: (isOnline: boolean) => void): () => void;
}
