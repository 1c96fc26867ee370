import type { Choices } from '@betimes/shared/csv/reading';
import { counted } from '@betimes/shared/words';
import { useEffect, useState } from 'react';
import { Button } from '../../src/components/Button';
import { attempt } from '../../src/components/overlays/attempt';
import { showToast, withProgress } from '../../src/components/overlays/overlays';
import { Screen, ScreenBody, ScreenFooter, TopBar } from '../../src/components/Screen';
import { Columns } from '../../src/features/csv/Columns';
import { Corrections } from '../../src/features/csv/Corrections';
import { importCsv, previewCsv } from '../../src/features/csv/importCsv';
import { Outcome } from '../../src/features/csv/Outcome';
import { usePickedCsv } from '../../src/features/csv/previewStore';
import { Summary } from '../../src/features/csv/Summary';
import { NO_FILTER, setListFilter } from '../../src/store/listFilter';
import type { ScreenProps } from '../../src/store/routes';
import { useServices } from '../../src/store/services';

export function ImportCsvScreen({ navigation }: ScreenProps<'ImportCsv'>) {
  const services = useServices();
  // The screen takes the file over, so that its rows leave memory when it closes.
  const [preview, setPreview] = useState(usePickedCsv.getState().preview);
  useEffect(() => usePickedCsv.setState({ preview: null }), []);
  if (!preview) return null;
  const deadlines = counted(preview.items.length, 'deadline');

  const correct = (changes: Choices) =>
    attempt("Couldn't read the file", async () => {
      const choices = { ...preview.choices, ...changes };
      setPreview(
        await withProgress('Reading the file', (report) =>
          previewCsv(services, preview.file, choices, report),
        ),
      );
    });

  const importAll = () =>
    attempt("Couldn't import. Nothing was added.", async () => {
      await withProgress(`Importing ${deadlines}`, (report) =>
        importCsv(services, preview, report),
      );
      setListFilter(NO_FILTER);
      navigation.popTo('Tabs', { screen: 'Deadlines' });
      showToast({ message: `Imported ${deadlines}` });
    });

  return (
    <Screen>
      <TopBar
        title="Import CSV"
        left={<Button kind="link" label="Cancel" onPress={navigation.goBack} />}
      />
      <ScreenBody>
        <Summary preview={preview} />
        {!preview.problem && (
          <>
            <Corrections preview={preview} onChange={correct} />
            <Outcome preview={preview} />
          </>
        )}
        <Columns preview={preview} onChange={correct} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          kind="main"
          label={preview.items.length > 0 ? `Import ${deadlines}` : 'Import'}
          disabled={preview.items.length === 0}
          onPress={importAll}
        />
      </ScreenFooter>
    </Screen>
  );
}
