import type { IsoDate } from '@betimes/shared/calendar';
import type { Choices } from '@betimes/shared/csv/reading';
import { dateOrderOf, type DateOrder } from '@betimes/shared/dateOrder';
import { ITEM_TYPES, TYPE_NAMES, type ItemType } from '@betimes/shared/item/kinds';
import { choose } from '../../components/overlays/dialogs';
import { Row, RowGroup } from '../../components/Rows';
import { useFormat, useServices } from '../../store/services';
import { KIND_LOOKS } from '../deadlines/kindLooks';
import type { CsvPreview } from './importCsv';

export interface CorrectionProps {
  preview: CsvPreview;
  onChange(changes: Choices): unknown;
}

const AMBIGUOUS_DATE = '03/04/30';
const ORDERS: Record<DateOrder, { name: string; parsedDate: IsoDate }> = {
  'month-first': { name: 'Month first', parsedDate: '2030-03-04' },
  'day-first': { name: 'Day first', parsedDate: '2030-04-03' },
  'year-first': { name: 'Year first', parsedDate: '2003-04-30' },
};

function typeShown({ choices, items, alreadyHere }: CsvPreview): string {
  const [only, another] = ITEM_TYPES.filter((type) =>
    [items, alreadyHere].some((list) => list.some(({ fields }) => fields.type === type)),
  );
  const type = choices.type ?? (another ? undefined : only);
  return type ? TYPE_NAMES[type] : 'From the file';
}

/** The type, and the order of day and month where the file leaves that open. */
export function Corrections({ preview, onChange }: CorrectionProps) {
  const { device } = useServices();
  const format = useFormat();
  const { choices, dateOrder } = preview;

  async function chooseType() {
    const type = await choose<ItemType | null>('Import as', [
      {
        value: null,
        label: 'From the file',
        icon: 'document-text-outline',
        selected: !choices.type,
      },
      ...ITEM_TYPES.map((value) => ({
        value,
        label: TYPE_NAMES[value],
        icon: KIND_LOOKS[value].icon,
        selected: value === choices.type,
      })),
    ]);
    if (type !== undefined) onChange({ type: type ?? undefined });
  }

  async function chooseOrder() {
    const isYearFirstLocale = dateOrderOf(device.region().locale) === 'year-first';
    const orders = (Object.keys(ORDERS) as DateOrder[]).filter(
      (order) => isYearFirstLocale || order !== 'year-first',
    );
    const selectedOrder = await choose(
      'Date order',
      orders.map((value) => ({
        value,
        label: ORDERS[value].name,
        hint: `${AMBIGUOUS_DATE} is ${format.fullDate(ORDERS[value].parsedDate)}`,
        icon: 'calendar-outline',
        selected: value === dateOrder,
      })),
    );
    if (selectedOrder) onChange({ dateOrder: selectedOrder });
  }

  return (
    <RowGroup>
      <Row
        icon="shapes-outline"
        label="Import as"
        value={typeShown(preview)}
        onPress={chooseType}
      />
      {dateOrder && (
        <Row
          icon="calendar-outline"
          label="Date order"
          value={ORDERS[dateOrder].name}
          onPress={chooseOrder}
        />
      )}
    </RowGroup>
  );
}
