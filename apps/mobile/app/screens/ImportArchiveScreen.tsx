import { capitalised, listed } from '@betimes/shared/words';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button } from '../../src/components/Button';
import { MessageCard } from '../../src/components/Cards';
import { useAnnouncement } from '../../src/components/FieldNotes';
import { showToast } from '../../src/components/overlays/overlays';
import { ProgressBar } from '../../src/components/ProgressBar';
import { Screen, ScreenBody, ScreenFooter, TopBar } from '../../src/components/Screen';
import { BackupPreview, changeLines } from '../../src/features/transfer/BackupPreview';
import { BundlePreview } from '../../src/features/transfer/BundlePreview';
import type { ArchiveSummary } from '../../src/features/transfer/receiveArchive';
import { useArchive } from '../../src/features/transfer/useArchive';
import { NO_FILTER, setListFilter } from '../../src/store/listFilter';
import type { ScreenProps } from '../../src/store/routes';

const WORDS = {
  bundle: { title: 'Import bundle', accept: 'Import', saving: 'Importing' },
  backup: { title: 'Restore backup', accept: 'Restore', saving: 'Restoring' },
};

function Working({ title, fraction }: { title: string; fraction: number }) {
  useAnnouncement(title);
  return (
    <ScreenBody>
      <MessageCard icon="archive-outline" title={title} body="Keep Betimes open until it's done.">
        <ProgressBar label={title} fraction={fraction} />
      </MessageCard>
    </ScreenBody>
  );
}

function Question(props: { summary: ArchiveSummary; accept(): void; close(): void }) {
  const { summary, accept, close } = props;
  return (
    <>
      <ScreenBody>
        {summary.kind === 'bundle' ? (
          <BundlePreview {...summary} />
        ) : (
          <BackupPreview {...summary} />
        )}
      </ScreenBody>
      <ScreenFooter>
        {summary.kind === 'backup' && changeLines(summary).length === 0 ? (
          <Button kind="main" label="Done" onPress={close} />
        ) : (
          <Button kind="main" label={WORDS[summary.kind].accept} onPress={accept} />
        )}
      </ScreenFooter>
    </>
  );
}

export function ImportArchiveScreen({ route, navigation }: ScreenProps<'ImportArchive'>) {
  const { stage, fraction } = useArchive(route.params.path);
  const isFocused = useIsFocused();
  const close = () => navigation.goBack();
  useAnnouncement(stage.name === 'failed' ? stage.refusal.message : undefined);

  // Another file or an alert can open a screen above this one, which must not be the one to go.
  useEffect(() => {
    if (stage.name !== 'saved' || !isFocused) return;
    const { summary } = stage;
    setListFilter(NO_FILTER);
    if (summary.kind === 'bundle') {
      navigation.replace('Detail', { itemId: summary.item.id });
      showToast({ message: 'Bundle imported' });
    } else {
      navigation.goBack();
      const changeLabels = changeLines(summary).map(({ label }) => label.toLowerCase());
      showToast({ message: 'Backup restored', detail: capitalised(listed(changeLabels)) });
    }
  }, [stage, isFocused, navigation]);

  const isSaving = stage.name === 'saving' || stage.name === 'saved';
  return (
    <Screen>
      <TopBar
        title={'summary' in stage ? WORDS[stage.summary.kind].title : 'Open file'}
        left={<Button kind="link" label="Cancel" disabled={isSaving} onPress={close} />}
      />
      {stage.name === 'checking' && <Working title="Checking the file" fraction={fraction} />}
      {stage.name === 'asking' && <Question {...stage} close={close} />}
      {isSaving && <Working title={WORDS[stage.summary.kind].saving} fraction={fraction} />}
      {stage.name === 'failed' && (
        <ScreenBody>
          <MessageCard
            icon="alert-circle-outline"
            tone="soon"
            title={stage.refusal.message}
            body={`${stage.refusal.detail ?? ''} Nothing was changed.`.trim()}
          >
            <Button label="Close" onPress={close} />
          </MessageCard>
        </ScreenBody>
      )}
    </Screen>
  );
}
