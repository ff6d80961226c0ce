export interface FailureControls {
  /**
   * Makes one later call reject: the `occurrence`-th whose description matches `pattern`.
   * Without arguments, that is the next call.
   */
  failNext(pattern?: RegExp | string, occurrence?: number): void;
  /** Discards the failures that have not occurred yet. */
  clearFailures(): void;
}

interface PendingFailure {
  pattern: RegExp | string;
  remainingMatches: number;
}

function matchesPattern(text: string, pattern: RegExp | string): boolean {
  return typeof pattern === 'string'
    ? text.includes(pattern)
    : text.search(pattern) >= 0;
}

export function createFailureInjector() {
  let pendingFailures: PendingFailure[] = [];

  const controls: FailureControls = {
    failNext(pattern = '', occurrence = 1) {
      pendingFailures.push({ pattern, remainingMatches: occurrence });
    },
    clearFailures() {
      pendingFailures = [];
    },
  };

  function throwIfInjected(description: string): void {
    for (const failure of pendingFailures) {
      if (matchesPattern(description, failure.pattern)) {
        failure.remainingMatches -= 1;
      }
    }
    const dueFailure = pendingFailures.find(
      failure => failure.remainingMatches <= 0,
    );
    if (dueFailure) {
      pendingFailures = pendingFailures.filter(other => other !== dueFailure);
      throw new Error(`Injected failure: ${description}`);
    }
  }

  return { controls, throwIfInjected };
}
