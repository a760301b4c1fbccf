export const REQUEST_TIMEOUT_MS = 10_000;
/** Longer, because an upload's last progress event precedes the draining of the send buffer. */
export const TRANSFER_STALL_TIMEOUT_MS = 30_000;

export interface ClientOptions {
  /** The server's origin, such as `https://api.example.com`. */
  baseUrl: string;
  /** Called for every request and connection attempt. Returns null when signed out. */
  getToken: () => string | null | Promise<string | null>;
}
