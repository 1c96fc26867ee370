import type { PdfViewProps } from '@betimes/mobile/src/device/views';
import { useEffect, useEffectEvent, useRef } from 'react';
import './pdfView.css';

export function PdfView({ path, onLoad, onError }: PdfViewProps) {
  const pages = useRef<HTMLDivElement>(null);
  const loaded = useEffectEvent(onLoad);
  const failed = useEffectEvent(onError);

  useEffect(() => {
    const container = pages.current!;
    const closing = new AbortController();
    const { signal } = closing;
    import('./drawPdf')
      .then(({ drawPdf }) => drawPdf(path, container, signal))
      .then(
        (pageCount) => signal.aborted || loaded(pageCount),
        (error: Error) =>
          signal.aborted || failed(error.name === 'PasswordException' ? 'locked' : 'unreadable'),
      );
    return () => {
      closing.abort();
      container.replaceChildren();
    };
  }, [path]);

  return <div ref={pages} className="pdf-view" role="document" aria-label="PDF" tabIndex={0} />;
}
