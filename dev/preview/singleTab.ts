const LOCK = 'betimes.tab';

/** Only one tab can hold the database. Another shows a notice, and carries on once it is alone. */
export function whenOnlyTab(): Promise<void> {
  const notice = document.getElementById('already-open')!;
  return new Promise((resolve) => {
    const holdUntilClosed = () => {
      notice.hidden = true;
      resolve();
      return new Promise<never>(() => {});
    };
    void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return holdUntilClosed();
      notice.hidden = false;
      return navigator.locks.request(LOCK, holdUntilClosed);
    });
  });
}
