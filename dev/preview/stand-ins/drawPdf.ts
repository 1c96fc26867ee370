// The legacy build is the one that runs in browsers older than this year's.
import {
  getDocument,
  GlobalWorkerOptions,
  VerbosityLevel,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { nameOf, readFile } from './opfs';

GlobalWorkerOptions.workerSrc = workerUrl;

const assets = import.meta.glob<string>(
  '../../../node_modules/pdfjs-dist/{standard_fonts,wasm}/*.{pfb,ttf,wasm}',
  { eager: true, exhaustive: true, query: '?url', import: 'default' },
);

/** Serves pdf.js its fonts, and the decoders that scanned pages need, from the preview's own files. */
class BinaryDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const url = Object.entries(assets).find(([path]) => nameOf(path) === filename)?.[1];
    if (!url) throw new Error(`The preview has no ${filename}.`);
    return new Uint8Array(await (await fetch(url)).arrayBuffer());
  }
}

/** A canvas of the page's shape. It is drawn when it nears the view, so a long PDF opens at once. */
function canvasFor(page: PDFPageProxy, container: HTMLElement, signal: AbortSignal) {
  const { width, height } = page.getViewport({ scale: 1 });
  const canvas = document.createElement('canvas');
  canvas.role = 'img';
  canvas.ariaLabel = `Page ${page.pageNumber}`;
  canvas.ariaBusy = 'true';
  canvas.style.aspectRatio = `${width} / ${height}`;

  async function draw() {
    const viewport = page.getViewport({ scale: (canvas.clientWidth * devicePixelRatio) / width });
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvas, viewport }).promise;
    canvas.ariaBusy = 'false';
  }

  const observer = new IntersectionObserver(
    (changes) => {
      if (!changes.some(({ isIntersecting }) => isIntersecting)) return;
      observer.disconnect();
      draw().catch((error: unknown) => signal.aborted || reportError(error));
    },
    { root: container, rootMargin: '100%' },
  );
  observer.observe(canvas);
  signal.addEventListener('abort', () => observer.disconnect());
  return canvas;
}

/** Fills the container with the file's pages, and resolves how many there are. */
export async function drawPdf(path: string, container: HTMLElement, signal: AbortSignal) {
  const data = await (await readFile(path)).arrayBuffer();
  signal.throwIfAborted();
  const loading = getDocument({ data, BinaryDataFactory, verbosity: VerbosityLevel.ERRORS });
  signal.addEventListener('abort', () => void loading.destroy());
  const pdf = await loading.promise;
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)),
  );
  signal.throwIfAborted();
  container.replaceChildren(...pages.map((page) => canvasFor(page, container, signal)));
  return pdf.numPages;
}
