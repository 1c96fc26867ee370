import { Row, RowGroup } from '../../src/components/Rows';
import { Screen, ScreenBody, ScreenTitle } from '../../src/components/Screen';
import { Section } from '../../src/components/Section';
import { readBytesStored } from '../../src/db/attachments';
import { readSettings } from '../../src/db/settings';
import { ExportCsvRow, ImportCsvRow } from '../../src/features/csv/rows';
import { BackUpRow, ImportBundleRow, RestoreRow } from '../../src/features/transfer/rows';
import { AboutRows } from '../../src/features/settings/AboutRows';
import { DeleteAllRow } from '../../src/features/settings/DeleteAllRow';
import { ReminderSettings } from '../../src/features/settings/ReminderSettings';
import { useFormat } from '../../src/store/services';
import { useQuery } from '../../src/store/useQuery';

export function SettingsScreen() {
  const format = useFormat();
  const settings = useQuery(readSettings);
  const bytesStored = useQuery(readBytesStored);
  if (!settings || bytesStored === undefined) return null;
  return (
    <Screen>
      <ScreenBody>
        <ScreenTitle title="Settings" />
        <ReminderSettings preferences={settings} />
        <Section title="Your data">
          <RowGroup>
            <ExportCsvRow />
            <ImportCsvRow />
            <ImportBundleRow />
            <BackUpRow />
            <RestoreRow />
            <Row icon="folder-outline" label="Storage used" value={format.bytes(bytesStored)} />
          </RowGroup>
        </Section>
        <RowGroup>
          <DeleteAllRow />
        </RowGroup>
        <AboutRows />
      </ScreenBody>
    </Screen>
  );
}
