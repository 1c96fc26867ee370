import { create } from 'zustand';
import type { CsvPreview } from './importCsv';

/** Carries a file's preview from Settings to its screen. It is too large for a route's params. */
export const usePickedCsv = create<{ preview: CsvPreview | null }>(() => ({ preview: null }));
