import { counted, dotted } from '@betimes/shared/words';
import { LeadCard } from '../../components/Cards';
import { useAnnouncement } from '../../components/FieldNotes';
import { Text } from '../../components/Text';
import type { CsvPreview } from './importCsv';

function formatDetail({ problem, items, skipped, alreadyHere, notes }: CsvPreview): string {
  if (problem) return `${problem} Tap a column below to say what it holds.`;
  const counts = dotted(
    skipped.length > 0 && `${counted(skipped.length, 'row')} skipped`,
    alreadyHere.length > 0 && `${counted(alreadyHere.length, 'is', 'are')} already in Betimes`,
    notes.length > 0 && `${counted(notes.length, 'thing')} to check`,
  );
  return counts || (items.length > 0 ? 'Every row was read' : 'No row holds a deadline');
}

export function Summary({ preview }: { preview: CsvPreview }) {
  const count = preview.items.length;
  const tone = count > 0 ? 'calm' : 'soon';
  const headline = count > 0 ? `${counted(count, 'deadline')} to import` : 'Nothing to import';
  useAnnouncement(headline);
  return (
    <LeadCard tone={tone}>
      <Text variant="overline" ink={tone} numberOfLines={1} ellipsizeMode="middle">
        {preview.file.name}
      </Text>
      <Text variant="title" accessibilityRole="header">
        {headline}
      </Text>
      <Text>{formatDetail(preview)}</Text>
    </LeadCard>
  );
}
