import { useEffect } from 'react';
import { useRouter } from '../../store/routes';
import { useServices } from '../../store/services';

/** Previews each file that the owner opens with the app, above whatever they were doing. */
export function useOpenedFiles(): void {
  const { openedFiles } = useServices().device;
  const router = useRouter();
  useEffect(
    () => openedFiles.onOpen((path) => router.push('ImportArchive', { path })),
    [openedFiles, router],
  );
}
