import { wallTimeAt } from '@betimes/shared/zone';
import { useState } from 'react';
import { attempt } from '../../components/overlays/attempt';
import { Row } from '../../components/Rows';
import { readSettings } from '../../db/settings';
import { useRouter } from '../../store/routes';
import { useFormat, useLive, useServices } from '../../store/services';
import { useQuery } from '../../store/useQuery';
import { offerBackup } from './actions';

/** Either row takes either kind of zip: what it holds says which it is. */
function usePickArchive() {
  const { pickers } = useServices().device;
  const router = useRouter();
  return () =>
    attempt("Couldn't open that file", async () => {
      const [picked] = await pickers.fileToImport('zip');
      if (picked) router.push('ImportArchive', { path: picked.path });
    });
}

export function ImportBundleRow() {
  return <Row icon="cube-outline" label="Import bundle" onPress={usePickArchive()} />;
}

export function RestoreRow() {
  return <Row icon="refresh-outline" label="Restore a backup" onPress={usePickArchive()} />;
}

export function BackUpRow() {
  const services = useServices();
  const format = useFormat();
  const { today, zone } = useLive((state) => state.moment);
  const settings = useQuery(readSettings);
  // The progress that blocks the screen shows only once the backup's code has loaded.
  const [isBusy, setIsBusy] = useState(false);

  async function start() {
    setIsBusy(true);
    await offerBackup(services);
    setIsBusy(false);
  }

  const last = settings?.lastBackupAt;
  const lastDate = last ? format.date(wallTimeAt(Date.parse(last), zone).date, today) : 'Never';
  return (
    <Row
      icon="archive-outline"
      label="Back up everything"
      value={settings && lastDate}
      disabled={isBusy}
      onPress={start}
    />
  );
}
