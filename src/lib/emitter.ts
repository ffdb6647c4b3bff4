export interface Emitter<Event> {
  emit(event: Event): void;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (event: Event) => void): () => void;
  getListenerCount(): number;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit(event) {
      // Iterates over a copy, so a listener added during delivery does not receive this event.
      [...listeners].forEach(listener => listener(event));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    getListenerCount: () => listeners.size,
  };
}
