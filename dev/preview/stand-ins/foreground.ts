const listeners = new Set<() => void>();

export function onForeground(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function enterForeground(): void {
  for (const listener of [...listeners]) listener();
}
