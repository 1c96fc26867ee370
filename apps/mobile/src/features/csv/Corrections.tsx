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

const EXAMPLE_DATE = '2030-03-04';
const ORDERS: Record<DateOrder, { name: string; example: string }> = {
  'month-first': { name: 'Month first', example: '03/04/30' },
  'day-first': { name: 'Day first', example: '04/03/30' },
  'year-first': { name: 'Year first', example: '30/03/04' },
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
        hint: `${ORDERS[value].example} is ${format.fullDate(EXAMPLE_DATE)}`,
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
