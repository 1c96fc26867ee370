import { DAY_MS } from './dates';
import { getFilesOnDisk, isPeriodOpen, type ModelItem, type ModelSnooze } from './items';
import { computePlan, isSameAlert, type Alert, type ScheduledAlert } from './plan';

function getLaterSnooze(a: ModelSnooze | null, b: ModelSnooze | null) {
  if (!a || !b) return a ?? b;
  return b.date + b.time > a.date + a.time ? b : a;
}

/** Whether a change from `before` to `after` leaves the item active with the same deadline. */
const keepsDeadline = (before: ModelItem, after: ModelItem) =>
  after.status === 'active' && after.deadlineDate === before.deadlineDate;

/** The expected state of the app's data and of the phone's notifications. */
export class Model {
  now: number;
  zone: string;
  items = new Map<string, ModelItem>();
  categories: string[] = [];
  permission = 'unknown';
  /** The result of the last sync, without the alerts delivered since. */
  pending: ScheduledAlert[] = [];
  unscheduled: Alert[] = [];
  noticeAt: number | null = null;
  /** Alerts that must not be repeated if a zone change puts their wall time in the future again. */
  recentlyDelivered: Alert[] = [];

  constructor(now: number, zone: string) {
    this.now = now;
    this.zone = zone;
  }

  /** Returns the alerts that the change delivers. */
  setClock(instant: number): ScheduledAlert[] {
    const delivered = this.pending.filter(({ fireAt }) => fireAt <= instant);
    this.now = instant;
    this.pending = this.pending.filter(({ fireAt }) => fireAt > instant);
    this.recentlyDelivered.push(...delivered);
    return delivered;
  }

  /** A delivery that is now in the future happened under a wrong clock, so that alert fires again. */
  expireDeliveries(): void {
    this.recentlyDelivered = this.recentlyDelivered.filter(
      ({ fireAt }) => fireAt <= this.now && fireAt > this.now - 2 * DAY_MS,
    );
  }

  syncReminders(): void {
    const emptyPlan = { pending: [], unscheduled: [], noticeAt: null };
    Object.assign(this, this.permission === 'granted' ? computePlan(this) : emptyPlan);
  }

  putItem(item: ModelItem): void {
    this.items.set(item.id, item);
  }

  /** `changes.snooze` is a snooze that an undo restores. */
  editItem(id: string, changes: Partial<ModelItem>): ModelItem {
    const before = this.items.get(id);
    const after = { ...before, ...changes, editedAt: Math.max(this.now, before.editedAt + 1) };
    const keepIfOpen = (snooze) => (snooze && isPeriodOpen(after, snooze.deadline) ? snooze : null);
    const current = keepsDeadline(before, after) ? before.snooze : keepIfOpen(before.snooze);
    this.putItem({ ...after, snooze: getLaterSnooze(current, keepIfOpen(changes.snooze)) });
    return this.items.get(id);
  }

  snoozeItem(item: ModelItem, snooze: ModelSnooze): void {
    this.putItem({ ...item, snooze });
    this.recentlyDelivered = this.recentlyDelivered.filter(
      (alert) => !isSameAlert(alert, { item, ...snooze }),
    );
  }

  /** The newer edit wins, with its file names. No file is removed, and a missing one is restored. */
  restoreItem(backedUp: ModelItem): void {
    const existing = this.items.get(backedUp.id);
    const isNewer = !existing || backedUp.editedAt > existing.editedAt;
    const filesByContent = new Map(existing?.files.map((file) => [file.content, file]));
    for (const { name, content } of getFilesOnDisk(backedUp)) {
      const existingName = filesByContent.get(content)?.name ?? name;
      filesByContent.set(content, { content, name: isNewer ? name : existingName });
    }
    const files = [...filesByContent.values()];
    if (!isNewer) return this.putItem({ ...existing, files });

    const existingSnooze = existing && keepsDeadline(existing, backedUp) ? existing.snooze : null;
    const snooze = getLaterSnooze(existingSnooze, backedUp.snooze);
    this.putItem({
      ...backedUp,
      files,
      snooze,
      category: this.findOrAddCategory(backedUp.category),
    });
  }

  deleteAllData(): void {
    this.items.clear();
    this.categories = [];
    this.pending = [];
    this.recentlyDelivered = [];
  }

  findCategory(name: string): string | undefined {
    return this.categories.find((other) => other.toLowerCase() === name.toLowerCase());
  }

  findOrAddCategory(name: string | null): string | null {
    if (name === null) return null;
    if (!this.findCategory(name)) this.categories.push(name);
    return this.findCategory(name);
  }

  /** Renames the category, or deletes it if `newName` is null. */
  replaceCategory(oldName: string, newName: string | null): void {
    this.categories = this.categories.flatMap((name) =>
      name === oldName ? (newName ?? []) : name,
    );
    for (const item of this.items.values()) {
      if (item.category === oldName) this.putItem({ ...item, category: newName });
    }
  }
}
