import type { Database } from '@betimes/mobile/src/device/database';
import type { Call, Reply } from './database.worker';

/** Starts loading SQLite in its worker at once. Returns the device's `openDatabase`. */
export function startDatabase(): () => Promise<Database> {
  const worker = new Worker(new URL('./database.worker.ts', import.meta.url), { type: 'module' });
  // The worker answers calls in the order in which it got them.
  const waiting: ((reply: Reply) => void)[] = [];
  let crash: Reply | null = null;
  worker.onmessage = ({ data }: MessageEvent<Reply>) => waiting.shift()?.(data);
  worker.onerror = () => {
    crash = { error: "SQLite didn't load. Reload the page." };
    for (const settle of waiting.splice(0)) settle(crash);
  };

  const send = <Result>(call: Call) =>
    new Promise<Result>((resolve, reject) => {
      const settle = (reply: Reply) =>
        'error' in reply ? reject(new Error(reply.error)) : resolve(reply.result as Result);
      if (crash) return settle(crash);
      worker.postMessage(call);
      waiting.push(settle);
    });

  return async () => {
    await send({ method: 'open' });
    return {
      query: (sql, params = []) => send({ method: 'query', statement: { sql, params } }),
      commit: (statements) => send({ method: 'commit', statements }),
      close: () => send({ method: 'close' }),
    };
  };
}
