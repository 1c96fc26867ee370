import { counted } from '@betimes/shared/words';
import { useRef } from 'react';
import { attempt } from '../../components/overlays/attempt';
import { showToast, withProgress } from '../../components/overlays/overlays';
import { Row } from '../../components/Rows';
import { countItems } from '../../db/items';
import { useRouter } from '../../store/routes';
import { useServices } from '../../store/services';
import { useQuery } from '../../store/useQuery';
import { usePickedCsv } from './previewStore';

/** A second tap while the first is at work would open a second system sheet. */
function useOneAtATime(headline: string, work: () => Promise<void>) {
  const isRunning = useRef(false);
  return async () => {
    if (isRunning.current) return;
    isRunning.current = true;
    await attempt(headline, work);
    isRunning.current = false;
  };
}

export function ExportCsvRow() {
  const services = useServices();
  const isEmpty = useQuery(countItems) === 0;
  const exportAll = useOneAtATime("Couldn't export", async () => {
    const { exportCsv } = await import('./exportCsv');
    const count = await exportCsv(services);
    if (count !== null) showToast({ message: `Exported ${counted(count, 'deadline')}` });
  });
  return (
    <Row
      icon="grid-outline"
      label="Export CSV"
      hint={isEmpty ? 'No deadlines to export yet' : undefined}
      disabled={isEmpty}
      onPress={exportAll}
    />
  );
}

export function ImportCsvRow() {
  const services = useServices();
  const router = useRouter();
  const pickAndPreview = useOneAtATime("Couldn't read the file", async () => {
    const [picked] = await services.device.pickers.fileToImport('csv');
    if (!picked) return;
    const preview = await withProgress('Reading the file', async (report) =>
      (await import('./importCsv')).openCsv(services, picked, report),
    );
    usePickedCsv.setState({ preview });
    router.navigate('ImportCsv');
  });
  return <Row icon="download-outline" label="Import CSV" onPress={pickAndPreview} />;
}
