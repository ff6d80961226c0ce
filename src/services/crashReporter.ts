export interface CrashReporter {
  /** Starts reporting unhandled errors. */
  start(): void;
  /** Reports a caught error. Never throws and never blocks. */
  captureError(error: unknown): void;
}
