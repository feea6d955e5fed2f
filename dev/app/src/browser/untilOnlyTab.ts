const NOTICE_AFTER_MS = 1000;

/** A browser lets one tab open the database. A second tab says so, waits, then takes over. */
export function untilOnlyTab() {
  const notice = document.getElementById('other-tab');
  const timer = setTimeout(() => notice?.removeAttribute('hidden'), NOTICE_AFTER_MS);
  return new Promise<void>((resolve) => {
    void navigator.locks.request('mesura-database', () => {
      clearTimeout(timer);
      notice?.remove();
      resolve();
      // The lock is held until the tab closes.
      return new Promise(() => undefined);
    });
  });
}
