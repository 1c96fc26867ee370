import { useActionState } from 'react';
import { loadSampleData } from '../sampleData';
import { chooseFiles } from '../stand-ins/chooser';
import { openWithApp } from '../stand-ins/openedFiles';

async function openFile(): Promise<void> {
  const [file] = await chooseFiles({});
  if (file) await openWithApp(file);
}

export function DataControls() {
  const [failure, load, isLoading] = useActionState<string | null>(
    () => loadSampleData().then(() => null, String),
    null,
  );
  return (
    <form className="buttons" action={load}>
      <button className="main-action" disabled={isLoading}>
        Load sample data
      </button>
      <button type="button" onClick={openFile}>
        Open a file with the app
      </button>
      {failure && <p role="alert">{failure}</p>}
    </form>
  );
}
