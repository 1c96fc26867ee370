import {
  MEANING_NAMES,
  MEANINGS,
  withMeaning,
  type Meaning,
  type ReadColumn,
} from '@betimes/shared/csv/reading';
import { counted } from '@betimes/shared/words';
import { IconDisc, type IconName } from '../../components/Icon';
import { choose } from '../../components/overlays/dialogs';
import { Row, RowGroup } from '../../components/Rows';
import { Footnote, Section } from '../../components/Section';
import type { CorrectionProps } from './Corrections';

const ICONS: Record<Meaning, IconName | React.JSX.Element> = {
  title: 'text-outline',
  deadline: 'flag-outline',
  start: 'calendar-outline',
  length: 'hourglass-outline',
  amount: 'cash-outline',
  currency: 'globe-outline',
  period: 'repeat-outline',
  type: 'shapes-outline',
  category: 'pricetag-outline',
  merchant: 'storefront-outline',
  status: 'checkmark-circle-outline',
  link: 'link-outline',
  reference: 'barcode-outline',
  notes: 'document-text-outline',
  reminders: 'notifications-outline',
  alertTime: 'time-outline',
  lifetime: 'infinite-outline',
  unused: <IconDisc name="remove-outline" tone="quiet" />,
};

/** Lists the column mapping, and lets the owner override it. */
export function Columns({ preview: { columns, choices }, onChange }: CorrectionProps) {
  const nonEmptyColumns = columns.filter(({ example }) => example);
  if (nonEmptyColumns.length === 0) return null;

  async function chooseMeaning({ index, header, meaning: current }: ReadColumn) {
    const meaning = await choose(
      `What is in “${header}”?`,
      MEANINGS.map((value) => ({
        value,
        label: MEANING_NAMES[value],
        icon: ICONS[value],
        selected: value === current,
      })),
    );
    if (meaning && meaning !== current)
      onChange({ meanings: withMeaning(choices.meanings, index, meaning) });
  }

  return (
    <Section title="Columns">
      <RowGroup>
        {nonEmptyColumns.map((column) => (
          <Row
            key={column.index}
            icon={ICONS[column.meaning]}
            label={column.header}
            hint={column.example}
            value={MEANING_NAMES[column.meaning]}
            onPress={() => chooseMeaning(column)}
          />
        ))}
      </RowGroup>
      {nonEmptyColumns.length < columns.length && (
        <Footnote>
          {counted(columns.length - nonEmptyColumns.length, 'other column is', 'other columns are')}{' '}
          empty.
        </Footnote>
      )}
    </Section>
  );
}
