const SLICE = 250;

/** `map` for long lists: it pauses between slices, so that the screen can draw and take taps. */
export async function mapInSlices<From, To>(
  list: readonly From[],
  convert: (entry: From, index: number) => To,
  onProgress?: (fraction: number) => void,
): Promise<To[]> {
  const results: To[] = [];
  for (const entry of list) {
    results.push(convert(entry, results.length));
    if (results.length % SLICE === 0) {
      onProgress?.(results.length / list.length);
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
    }
  }
  return results;
}
