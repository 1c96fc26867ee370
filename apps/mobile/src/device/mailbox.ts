/** Holds events until someone listens, so that a tap or a file that starts the app isn't lost. */
export function createMailbox<Event>() {
  const waiting: Event[] = [];
  let current: ((event: Event) => void) | null = null;
  return {
    post(event: Event): void {
      if (current) current(event);
      else waiting.push(event);
    },
    listen(listener: (event: Event) => void): () => void {
      current = listener;
      for (const event of waiting.splice(0)) listener(event);
      return () => {
        if (current === listener) current = null;
      };
    },
  };
}
