/** A monotonic clock for durations: it advances while the device sleeps, and the user cannot set it. */
export interface Uptime {
  getMilliseconds(): number;
}
