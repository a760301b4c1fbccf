export const REQUEST_TIMEOUT_MS = 10_000;

export interface ClientOptions {
  /** The server's origin, such as `https://api.example.com`. */
  baseUrl: string;
  /** Called for every request and connection attempt. Returns null when signed out. */
  getToken: () => string | null | Promise<string | null>;
}
