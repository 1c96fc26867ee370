import { useEffect, useState } from 'react';
import { attempt } from '../../src/components/overlays/attempt';
import { showToast } from '../../src/components/overlays/overlays';
import { Screen } from '../../src/components/Screen';
import { Editor } from '../../src/features/editor/Editor';
import { readEditorStart, type EditorStart } from '../../src/features/editor/firstDraft';
import type { ScreenProps } from '../../src/store/routes';
import { useServices } from '../../src/store/services';

export function EditorScreen({ route: { params: job }, navigation }: ScreenProps<'Editor'>) {
  const services = useServices();
  const [start, setStart] = useState<EditorStart>();
  // The Undo of an earlier action would appear to belong to this form.
  useEffect(() => showToast(null), []);
  useEffect(() => {
    void attempt("Couldn't open the editor", () => readEditorStart(services, job)).then((loaded) =>
      loaded ? setStart(loaded) : navigation.goBack(),
    );
  }, [services, job, navigation]);
  return <Screen>{start && <Editor job={job} start={start} />}</Screen>;
}
