// A reload's old page holds the lock for a moment, which isn't worth a message.
const PATIENCE_MS = 600;

/** Only one tab can open the database. This resolves when it is this tab's turn, which lasts until it closes. */
export function claimStorage(onWaiting: () => void): Promise<void> {
  const waiting = setTimeout(onWaiting, PATIENCE_MS);
  return new Promise((claimed) => {
    void navigator.locks.request('database', () => {
      clearTimeout(waiting);
      claimed();
      return new Promise<never>(() => undefined);
    });
  });
}
