import fc from 'fast-check';
import { actOnAlert, snoozeAlert } from '../../../src/features/reminders/alertButtons';
import { sendTestReminder } from '../../../src/features/reminders/testReminder';
import type { Context } from '../context';
import {
  advancePeriod,
  createSnooze,
  getAlertAction,
  isPeriodOpen,
  type ModelItem,
} from '../oracle/items';
import { indexArbitrary, selectEntry, type Action } from './action';
import { createRevisionCommand } from './revisions';

/** Usually 0, the newest delivered alert. Other indexes include stale ones. */
const alertIndexArbitrary = fc.oneof({ weight: 3, arbitrary: fc.constant(0) }, indexArbitrary);

function selectSubject({ phone }: Context, index: number) {
  const subjects = phone.notifications.delivered.flatMap(({ subject }) => subject ?? []);
  return selectEntry(subjects.reverse(), index);
}

const isSubjectCurrent = (item: ModelItem | undefined, { action, deadlineDate }) =>
  item !== undefined && getAlertAction(item) === action && isPeriodOpen(item, deadlineDate);

export const ALERT_ACTIONS: Record<string, Action> = {
  snooze: {
    weight: 14,
    input: { index: alertIndexArbitrary },
    createCommand(context, { index }) {
      const { model } = context;
      const subject = selectSubject(context, index);
      if (!subject) return null;
      const getItem = () => model.items.get(subject.itemId);
      const getSnooze = () => createSnooze(getItem(), subject.deadlineDate, model.now, model.zone);
      return {
        run: (services) => snoozeAlert(services, subject),
        isAllowed: () => isSubjectCurrent(getItem(), subject) && getSnooze() !== null,
        updateModel: () => model.snoozeItem(getItem(), getSnooze()),
      };
    },
  },

  'act on an alert': {
    weight: 5,
    input: { index: alertIndexArbitrary },
    createCommand(context, { index }) {
      const subject = selectSubject(context, index);
      if (!subject) return null;
      function getChanges(item: ModelItem): Partial<ModelItem> | null {
        if (!isSubjectCurrent(item, subject)) return null;
        if (subject.action !== 'renewed') return { status: 'done' };
        return advancePeriod(item, subject.deadlineDate);
      }
      return createRevisionCommand(context, subject.itemId, getChanges, (services) =>
        actOnAlert(services, subject),
      );
    },
  },

  'send a test reminder': {
    weight: 1,
    createCommand({ model, phone }) {
      // The prompt is shown even if the command is then refused.
      if (model.permission === 'unknown') model.permission = phone.notifications.answer;
      return { run: sendTestReminder, isAllowed: () => model.permission === 'granted' };
    },
  },
};
