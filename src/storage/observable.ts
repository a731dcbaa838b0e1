/** The contract of React's `useSyncExternalStore`. */
export type Observable<Snapshot> = {
  getSnapshot(): Snapshot;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
};

export function createObservable<Snapshot>(
  initialSnapshot: Snapshot,
): Observable<Snapshot> & {setSnapshot(snapshot: Snapshot): void} {
  let currentSnapshot = initialSnapshot;
  const listeners = new Set<() => void>();
  return {
    getSnapshot: () => currentSnapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setSnapshot(snapshot) {
      currentSnapshot = snapshot;
      listeners.forEach(listener => listener());
    },
  };
}
