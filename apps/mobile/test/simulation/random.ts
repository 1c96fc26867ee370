const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

export const MAX_SEED = MODULUS - 1;

/** Returns a seeded replacement for `Math.random` (Lehmer). `seed` is from 1 to `MAX_SEED`. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Lets other promises run. Unlike a timer, this is deterministic. */
export async function waitForMicrotasks(count: number): Promise<void> {
  for (let remaining = count; remaining >= 1; remaining--) await null;
}
