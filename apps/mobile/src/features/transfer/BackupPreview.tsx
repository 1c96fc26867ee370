import { counted, dotted, listed } from '@betimes/shared/words';
import { wallTimeAt } from '@betimes/shared/zone';
import { LeadCard, Notice } from '../../components/Cards';
import type { IconName } from '../../components/Icon';
import { Row, RowGroup } from '../../components/Rows';
import { Footnote, Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormat, useLive } from '../../store/services';
import type { BackupSummary } from './restore';

/** What a restore brings, a line for each kind of thing. Empty if the phone has it all. */
export function changeLines({ changes }: BackupSummary): { icon: IconName; label: string }[] {
  const line = (icon: IconName, count: number, one: string, many?: string) =>
    count > 0 ? [{ icon, label: counted(count, one, many) }] : [];
  return [
    ...line('hourglass-outline', changes.newItems, 'deadline'),
    ...line('create-outline', changes.updatedItems, 'newer edit'),
    ...line('pricetag-outline', changes.categories, 'category', 'categories'),
    ...line('document-outline', changes.files, 'file'),
    ...(changes.settings ? [{ icon: 'settings-outline', label: 'Your settings' } as const] : []),
  ];
}

export function BackupPreview(summary: BackupSummary) {
  const format = useFormat();
  const zone = useLive((state) => state.moment.zone);
  const { date, time } = wallTimeAt(Date.parse(summary.createdAt), zone);
  const { items, categories, files } = summary.holds;
  const lines = changeLines(summary);
  return (
    <>
      <LeadCard tone="calm">
        <Text variant="overline" ink="calm">
          {dotted('Full backup', format.time(time))}
        </Text>
        <Text variant="title" accessibilityRole="header">
          {format.fullDate(date)}
        </Text>
        <Text>
          {listed([
            counted(items, 'deadline'),
            counted(categories, 'category', 'categories'),
            counted(files, 'file'),
          ])}
        </Text>
      </LeadCard>
      {lines.length === 0 ? (
        <Notice
          icon="checkmark-circle"
          tone="quiet"
          title="Nothing to restore"
          body="All of it is on this iPhone already, or has a newer edit here."
        />
      ) : (
        <Section title="Will be restored">
          <RowGroup>
            {lines.map((line) => (
              <Row key={line.icon} {...line} />
            ))}
          </RowGroup>
          <Footnote>
            Nothing on this iPhone is deleted. Where a deadline is in both places, the newer edit
            stays.
          </Footnote>
        </Section>
      )}
    </>
  );
}
