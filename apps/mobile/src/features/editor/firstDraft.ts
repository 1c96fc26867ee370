import { defaultFields } from '@betimes/shared/item/defaults';
import { readAttachments } from '../../db/attachments';
import { readSettings } from '../../db/settings';
import { presentMoment } from '../../store/live';
import type { EditorTask } from '../../store/routes';
import type { Services } from '../../store/services';
import { requireItem } from '../deadlines/changes';
import { amountText, type Draft } from './draft';

export interface EditorStart {
  draft: Draft;
  /** How many files the item that is being copied has. */
  filesToCopy: number;
}

/** What the editor opens with. */
export async function readEditorStart(services: Services, job: EditorTask): Promise<EditorStart> {
  const { region } = services.live.getState();
  const blank: Draft = {
    ...defaultFields(await readSettings(services.db), region.currency),
    type: 'trial',
    title: '',
    startDate: presentMoment(services.device).today,
    startIsDefault: true,
    deadlineDate: null,
    length: null,
    amount: '',
    period: null,
    categoryId: null,
  };
  if (job.task === 'add') return { draft: blank, filesToCopy: 0 };

  const item = await requireItem(services, job.itemId);
  const filesToCopy =
    job.task === 'edit' ? 0 : (await readAttachments(services.db, item.id)).length;
  const amount = amountText(item.amount, region);
  if (job.task === 'pair') {
    const { title, merchant, currency, categoryId, startDate } = item;
    const start = startDate && { startDate, startIsDefault: false };
    return {
      draft: { ...blank, ...start, type: job.type, title, merchant, amount, currency, categoryId },
      filesToCopy,
    };
  }
  const period = item.type === 'renewal' ? item.renewalPeriod : item.planPeriod;
  return { draft: { ...item, amount, period, length: null, startIsDefault: false }, filesToCopy };
}
