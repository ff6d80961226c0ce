export interface Clock {
  /** Returns the device time in epoch milliseconds. */
  now(): number;
}
