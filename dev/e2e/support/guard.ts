import type { BrowserContext } from '@playwright/test';

/** Collects console errors and warnings, page errors, and requests that leave the origin. */
export async function watchForProblems(
  context: BrowserContext,
  origin: string,
  problems: string[],
) {
  context.on('console', (message) => {
    const type = message.type();
    if (type === 'error' || type === 'warning') problems.push(`Console ${type}: ${message.text()}`);
  });
  context.on('weberror', (failure) =>
    problems.push(`Page error: ${failure.error().stack || failure.error()}`),
  );
  await context.route(
    (url) => url.origin !== origin,
    (route) => {
      problems.push(`Request outside the origin: ${route.request().url()}`);
      return route.abort();
    },
  );
}
