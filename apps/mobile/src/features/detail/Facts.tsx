import type { IsoDate } from '@betimes/shared/calendar';
import { endsInCharge } from '@betimes/shared/item/kinds';
import { chargeDate } from '@betimes/shared/item/renewal';
import { hostOf } from '@betimes/shared/link';
import type { Occurrence } from '@betimes/shared/reminders/occurrences';
import { planReminders } from '@betimes/shared/reminders/plan';
import type { Item } from '@betimes/shared/schemas/item';
import { capitalised, counted, periodName } from '@betimes/shared/words';
import { Row, RowGroup } from '../../components/Rows';
import { readScheduled } from '../../db/reminders';
import { useFormat, useLive } from '../../store/services';
import { useQuery } from '../../store/useQuery';
import { alertName } from '../deadlines/describe';
import { KIND_LOOKS } from '../deadlines/kindLooks';
import { getDeliveredTimes, wasRecentlyDue } from '../reminders/deliveries';

interface Props {
  item: Item;
  snooze: Occurrence | null;
  categoryName: string | undefined;
}

function NextReminderRow({ item, snooze }: Omit<Props, 'categoryName'>) {
  const moment = useLive((state) => state.moment);
  const isOff = useLive((state) => state.permission === 'denied');
  const format = useFormat();
  const scheduledRows = useQuery(readScheduled) ?? [];

  function describeNextReminder() {
    if (item.reminderOffsets.length === 0 && !snooze) return 'None chosen';
    const delivered = scheduledRows.filter((row) => wasRecentlyDue(row, moment.now));
    const deliveredTimes = getDeliveredTimes(delivered, item.id);
    const [next] = planReminders([{ ...item, snooze, deliveredTimes }], moment).scheduled;
    if (!next) return 'None left: all have passed';
    return isOff ? 'Off' : capitalised(alertName(next.occurrence, moment.today, format));
  }
  return <Row icon="notifications-outline" label="Next reminder" value={describeNextReminder()} />;
}

function getChargeLabel(item: Item, today: IsoDate): string {
  if (item.type === 'trial') return 'First charge';
  return chargeDate(item) < today ? 'Past charge' : 'Next charge';
}

export function Facts({ item, snooze, categoryName }: Props) {
  const today = useLive((state) => state.moment.today);
  const format = useFormat();
  const look = KIND_LOOKS[item.type];
  const isActive = item.status === 'active';
  const amount = item.amount === null ? null : format.money(item.amount, item.currency);
  const charge = format.date(chargeDate(item), today);
  const period = item.type === 'renewal' ? item.renewalPeriod : item.planPeriod;
  const host = hostOf(item.link);

  return (
    <RowGroup>
      {isActive && endsInCharge(item.type) ? (
        <Row
          icon="card-outline"
          label={getChargeLabel(item, today)}
          value={amount ? `${amount} on ${charge}` : charge}
        />
      ) : (
        !!amount && <Row icon="card-outline" label={look.amount} value={amount} />
      )}
      {period && (
        <Row
          icon="repeat-outline"
          label="Billed"
          value={period === 'none' ? 'Once' : periodName(period)}
        />
      )}
      {item.noticeDays > 0 && (
        <Row icon="time-outline" label="Notice period" value={counted(item.noticeDays, 'day')} />
      )}
      {isActive && <NextReminderRow item={item} snooze={snooze} />}
      {item.reminderOffsets.length > 0 && (
        <Row
          icon="alarm-outline"
          label="Days before"
          value={`${item.reminderOffsets.join(', ')} at ${format.time(item.alertTime)}`}
        />
      )}
      {!!item.merchant && <Row icon="storefront-outline" label="Merchant" value={item.merchant} />}
      <Row icon="pricetag-outline" label="Category" value={categoryName ?? 'Uncategorized'} />
      {!!item.reference && (
        <Row icon="barcode-outline" label={look.reference} value={item.reference} />
      )}
      {!isActive && !!host && <Row icon="link-outline" label={look.link} value={host} />}
    </RowGroup>
  );
}
