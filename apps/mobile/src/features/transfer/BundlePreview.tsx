import { hostOf } from '@betimes/shared/link';
import { counted } from '@betimes/shared/words';
import { Row, RowGroup } from '../../components/Rows';
import { Footnote, Paragraph, Section } from '../../components/Section';
import { useFormat } from '../../store/services';
import { KIND_LOOKS } from '../deadlines/kindLooks';
import { DeadlineCard } from '../detail/DeadlineCard';
import type { BundleSummary } from './importBundle';

export function BundlePreview({ item, category, files }: BundleSummary) {
  const format = useFormat();
  const host = hostOf(item.link);
  return (
    <>
      <DeadlineCard item={item} />
      <Section title={counted(files.length, 'file')}>
        {files.length === 0 ? (
          <Footnote>No proof comes with this deadline.</Footnote>
        ) : (
          <RowGroup>
            {files.map(({ entry, fileName, mimeType, sizeBytes }) => (
              <Row
                key={entry.path}
                icon={mimeType.startsWith('image/') ? 'image-outline' : 'document-outline'}
                label={fileName}
                hint={format.bytes(sizeBytes)}
              />
            ))}
          </RowGroup>
        )}
      </Section>
      <Section title="Details">
        <RowGroup>
          {!!item.merchant && (
            <Row icon="storefront-outline" label="Merchant" value={item.merchant} />
          )}
          <Row icon="pricetag-outline" label="Category" value={category?.name ?? 'Uncategorized'} />
          {!!host && <Row icon="link-outline" label={KIND_LOOKS[item.type].link} value={host} />}
        </RowGroup>
      </Section>
      {item.notes !== '' && (
        <Section title="Notes">
          <Paragraph>{item.notes}</Paragraph>
        </Section>
      )}
    </>
  );
}
