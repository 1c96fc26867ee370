import { Refusal } from '@betimes/shared/refusal';
import { useEffect, useState } from 'react';
import { useServices } from '../../store/services';
import { receiveArchive, type ArchiveSummary } from './receiveArchive';

type Stage =
  | { name: 'checking' }
  | { name: 'asking'; summary: ArchiveSummary; accept(): void }
  | { name: 'saving' | 'saved'; summary: ArchiveSummary }
  | { name: 'failed'; refusal: Refusal };

const asRefusal = (error: unknown) =>
  error instanceof Refusal
    ? error
    : new Refusal(
        "Couldn't bring this file in",
        'Check that your iPhone has free space, then open it again.',
      );

/** Takes a bundle or a backup from checking to saved. Leaving the screen before a yes is a no. */
export function useArchive(path: string) {
  const services = useServices();
  const [stage, setStage] = useState<Stage>({ name: 'checking' });
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    let answer: (isWanted: boolean) => void;
    const answered = new Promise<boolean>((resolve) => (answer = resolve));

    function ask(summary: ArchiveSummary) {
      function accept() {
        setStage({ name: 'saving', summary });
        answer(true);
      }
      setFraction(0);
      setStage({ name: 'asking', summary, accept });
      return answered;
    }

    // Whole percents only: the work can report thousands of times.
    const report = (done: number) => setFraction(Math.round(done * 100) / 100);
    receiveArchive(services, path, ask, report).then(
      (summary) => summary && setStage({ name: 'saved', summary }),
      (error: unknown) => setStage({ name: 'failed', refusal: asRefusal(error) }),
    );
    return () => answer(false);
  }, [services, path]);

  return { stage, fraction };
}
