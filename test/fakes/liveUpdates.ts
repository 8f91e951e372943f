export function createFakeLiveUpdates() {
  const listeners = new Set<(topics: string[]) => void>();
  return {
    subscribe(listener: (topics: string[]) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitTopics: (...topics: string[]) => listeners.forEach((listener) => listener(topics)),
  };
}
