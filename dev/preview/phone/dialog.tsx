import type { ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import './dialog.css';

interface SystemDialog<Choice> {
  title: string;
  content: ReactNode;
  choices: readonly Choice[];
  /** Closes the dialog with no choice made. */
  signal?: AbortSignal;
}

/** Shows a dialog of the system's over the phone. Resolves the choice, or null on Escape. */
export function showDialog<Choice extends string>({
  title,
  content,
  choices,
  signal,
}: SystemDialog<Choice>): Promise<Choice | null> {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-dialog';
  dialog.ariaLabel = title;
  const root = createRoot(document.body.appendChild(dialog));
  flushSync(() =>
    root.render(
      <>
        {/* Focus starts here, so that a key meant for the app answers nothing. */}
        <h2 tabIndex={-1}>{title}</h2>
        {content}
        <form method="dialog">
          {choices.map((choice) => (
            <button key={choice} value={choice}>
              {choice}
            </button>
          ))}
        </form>
      </>,
    ),
  );
  dialog.showModal();
  signal?.addEventListener('abort', () => dialog.close());
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      root.unmount();
      dialog.remove();
      resolve(choices.find((choice) => choice === dialog.returnValue) ?? null);
    });
  });
}
