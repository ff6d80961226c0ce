export interface Emitter<Event> {
  /** Resolves when every listener has finished. */
  emit(event: Event): Promise<void>;
  subscribe(listener: (event: Event) => Promise<void> | void): () => void;
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => Promise<void> | void>();
  return {
    async emit(event) {
      await Promise.allSettled(
        [...listeners].map(async listener => listener(event)),
      );
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
