import assert from 'node:assert';

const MAX_REPORTED_LINES = 12;

/** Compares `actual` and `expected` as multisets, and fails with the lines that differ. */
export function assertSameLines(label: string, actual: string[], expected: string[]): void {
  const countDeltas = new Map<string, number>();
  for (const line of actual) countDeltas.set(line, (countDeltas.get(line) ?? 0) + 1);
  for (const line of expected) countDeltas.set(line, (countDeltas.get(line) ?? 0) - 1);
  const differences = [...countDeltas]
    .filter(([, delta]) => delta !== 0)
    .slice(0, MAX_REPORTED_LINES)
    .map(([line, delta]) => `\n  ${delta > 0 ? 'unexpected' : 'missing'}: ${line}`);
  assert(differences.length === 0, `${label} differ:${differences.join('')}`);
}
