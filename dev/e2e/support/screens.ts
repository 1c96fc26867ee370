import type { Locator, Page } from '@playwright/test';

/** Leaves out what VoiceOver can't reach: covered screens, other tabs and closing sheets. */
const reachable = (page: Page, locator: Locator) =>
  locator.and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

export const named = (page: Page, name: string | RegExp) =>
  reachable(page, page.getByLabel(name, { exact: true }));

export const shown = (page: Page, text: string | RegExp) =>
  reachable(page, page.getByText(text, { exact: true }));

export async function tap(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await named(page, name).click();
}

/** Opens a date or time field, enters the value and confirms it. */
export async function pick(page: Page, field: RegExp, value: string) {
  await tap(page, field);
  await page.getByRole('dialog').locator('input').fill(value);
  await tap(page, 'Done');
}

export async function drag(target: Locator, by: { x?: number; y?: number }) {
  const { mouse } = target.page();
  await target.hover();
  const box = (await target.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await mouse.down();
  await mouse.move(x + (by.x ?? 0), y + (by.y ?? 0), { steps: 12 });
  await mouse.up();
}

/** Opens the editor and types a title. */
export async function startAdding(page: Page, title: string) {
  await tap(page, 'Add deadline');
  await named(page, 'Title').fill(title);
}

/** Saves, and waits for the detail. */
export async function save(page: Page) {
  await tap(page, 'Save');
  await named(page, 'Edit').waitFor();
}
