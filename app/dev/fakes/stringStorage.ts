/** Where fakes keep their data: a Map in tests, the browser's storage in the preview. */
export interface StringStorage {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  keys(): Iterable<string>;
}
