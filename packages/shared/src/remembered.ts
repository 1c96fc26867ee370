const MOST_REMEMBERED = 2000;

/** Caches a pure function of strings. Meant for `Intl`, whose every call is slow on the phone. */
export function remembered<Args extends string[], Result extends NonNullable<unknown>>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  const results = new Map<string, Result>();
  return (...args) => {
    const key = args.join('|');
    let result = results.get(key);
    if (result === undefined) {
      if (results.size === MOST_REMEMBERED) results.clear();
      result = compute(...args);
      results.set(key, result);
    }
    return result;
  };
}
