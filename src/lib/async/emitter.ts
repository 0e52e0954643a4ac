export interface Emitter<Event> {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): () => void;
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    // Each listener runs in a microtask of its own, so that its failure cannot reach the emitter.
    emit: (event) => listeners.forEach((listener) => queueMicrotask(() => listener(event))),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
