/** Keeps asynchronous calls pending on demand. */
type Gate = {
  /** Blocks `waitUntilOpen` until the returned function is called. */
  close(): () => void;
  waitUntilOpen(): Promise<void>;
};

export function createGate(): Gate {
  let opening: Promise<void> = Promise.resolve();
  return {
    close() {
      let open: () => void;
      opening = new Promise(resolve => {
        open = resolve;
      });
      return () => open();
    },
    waitUntilOpen: () => opening,
  };
}
