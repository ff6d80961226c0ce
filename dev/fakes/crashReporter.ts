import type { CrashReporter } from '../../src/services/crashReporter';

export interface FakeCrashReporter extends CrashReporter {
  /** Reports go nowhere; this list exists for assertions. */
  capturedErrors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const capturedErrors: unknown[] = [];
  return {
    capturedErrors,
    start() {},
    captureError(error) {
      capturedErrors.push(error);
    },
  };
}
