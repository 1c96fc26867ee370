import type { Region } from '@betimes/shared/format';
import { defaultFields } from '@betimes/shared/item/defaults';
import type { Item } from '@betimes/shared/schemas/item';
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

export function createDraftFromItem(item: Item, region: Region): Draft {
  return {
    ...item,
    amount: amountText(item.amount, region),
    period: item.type === 'renewal' ? item.renewalPeriod : item.planPeriod,
    length: null,
    startIsDefault: false,
    isActive: item.status === 'active',
    sourceBilling: item,
    beforeAppleBilling: null,
    suspendedBilling: null,
  };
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
    isActive: true,
    sourceBilling: null,
    beforeAppleBilling: null,
    suspendedBilling: null,
  };
  if (job.task === 'add') return { draft: blank, filesToCopy: 0 };

  const item = await requireItem(services, job.itemId);
  const filesToCopy =
    job.task === 'edit' ? 0 : (await readAttachments(services.db, item.id)).length;
  const draft = createDraftFromItem(item, region);
  if (job.task === 'pair') {
    const { title, merchant, amount, currency, categoryId, startDate } = draft;
    const start = startDate && { startDate, startIsDefault: false };
    return {
      draft: { ...blank, ...start, type: job.type, title, merchant, amount, currency, categoryId },
      filesToCopy,
    };
  }
  return { draft: job.task === 'duplicate' ? { ...draft, isActive: true } : draft, filesToCopy };
}
