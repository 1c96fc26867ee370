import { rowsNamed, type ReadItem } from '@betimes/shared/csv/reading';
import { repeats } from '@betimes/shared/item/renewal';
import { counted, dotted, periodName } from '@betimes/shared/words';
import { useState, type ComponentProps } from 'react';
import { Button } from '../../components/Button';
import { IconDisc } from '../../components/Icon';
import { Row, RowGroup } from '../../components/Rows';
import { Section } from '../../components/Section';
import { useFormat } from '../../store/services';
import { endingOf } from '../deadlines/describe';
import { KIND_LOOKS } from '../deadlines/kindLooks';
import type { CsvPreview } from './importCsv';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 50;

/** A file can have 50,000 rows, so only the first few are drawn until the owner asks for more. */
function LongGroup<Entry>({
  title,
  entries,
  describe,
}: {
  title: string;
  entries: Entry[];
  describe(entry: Entry): ComponentProps<typeof Row>;
}) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (entries.length === 0) return null;
  const more = Math.min(entries.length - shown, MORE_SHOWN);
  return (
    <Section title={dotted(title, counted(entries.length, '', '').trim())}>
      <RowGroup>
        {entries.slice(0, shown).map((entry, index) => (
          <Row key={index} {...describe(entry)} />
        ))}
        {more > 0 && (
          <Button kind="link" label={`Show ${more} more`} onPress={() => setShown(shown + more)} />
        )}
      </RowGroup>
    </Section>
  );
}

/** What becomes of each row of the file. */
export function Outcome({ preview }: { preview: CsvPreview }) {
  const format = useFormat();

  const describeItem = ({ fields, category }: ReadItem) => ({
    icon: KIND_LOOKS[fields.type].icon,
    label: fields.title,
    hint: [
      `${KIND_LOOKS[fields.type].deadline} ${format.fullDate(fields.deadlineDate)}`,
      dotted(
        fields.amount !== null && format.money(fields.amount, fields.currency),
        repeats(fields) && periodName(fields.renewalPeriod),
        category,
        fields.status !== 'active' && endingOf(fields),
      ),
    ]
      .join('\n')
      .trim(),
  });

  return (
    <>
      <LongGroup title="Coming in" entries={preview.items} describe={describeItem} />
      <LongGroup
        title="Skipped"
        entries={preview.skipped}
        describe={({ row, title, reason }) => ({
          icon: <IconDisc name="close-outline" tone="soon" />,
          label: dotted(`Row ${row}`, title),
          hint: reason,
        })}
      />
      <LongGroup
        title="Worth a check"
        entries={preview.notes}
        describe={({ rows, message }) => ({
          icon: <IconDisc name="information-outline" tone="soon" />,
          label: rows.length > 0 ? rowsNamed(rows) : 'The whole file',
          hint: message,
        })}
      />
      <LongGroup
        title="Already in Betimes"
        entries={preview.alreadyHere}
        describe={(item) => ({
          ...describeItem(item),
          icon: <IconDisc name="checkmark-outline" tone="quiet" />,
        })}
      />
    </>
  );
}
