interface ChangeNotifier {
  /** Returns the function that removes the listener. */
  subscribe(listener: () => void): () => void;
  notifyChange(): void;
}

export function createChangeNotifier(): ChangeNotifier {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notifyChange: () => listeners.forEach((listener) => listener()),
  };
}
