const LOCK = 'database';
/** A reloaded tab lets go of the lock well within this. */
const PATIENCE_MS = 1000;

/** Resolves once no other tab runs the app: only one can hold the database open. */
export function becomeOnlyTab(onWaiting: () => void): Promise<void> {
  const timer = setTimeout(onWaiting, PATIENCE_MS);
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK, () => {
      clearTimeout(timer);
      resolve();
      // The lock is held until this settles, which is never.
      return new Promise(() => undefined);
    });
  });
}
