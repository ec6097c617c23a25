/** Stores the app's files, and asks the browser not to clear the member's writing when space is short. */
export function keepOfflineCopy(): void {
  if (__DEV__) return;
  // A private window may refuse either, and the app still works online.
  void Promise.allSettled([navigator.serviceWorker?.register('/sw.js'), navigator.storage.persist()]);
}
