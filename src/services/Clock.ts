export interface Clock {
  /** Milliseconds since the epoch, like `Date.now`. */
  now(): number;
}
