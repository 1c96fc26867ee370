import type {
  DocumentPickerOptions,
  DocumentPickerResponse,
  errorCodes,
} from '@react-native-documents/picker';
import type { PickedFile } from '../media';
import { pathFromUrl } from './fileUrl';
import { fieldsOf } from './nativeError';

export type FilePickerLibrary = (
  options: DocumentPickerOptions,
) => Promise<DocumentPickerResponse[]>;

const CANCELLED: typeof errorCodes.OPERATION_CANCELED = 'OPERATION_CANCELED';

/** Apple's type identifiers: the library silently drops MIME types. */
const TYPE_IDENTIFIERS = {
  any: ['public.item'],
  zip: ['public.zip-archive'],
  // Spreadsheets also save their tables as .tsv and .txt.
  csv: [
    'public.comma-separated-values-text',
    'public.tab-separated-values-text',
    'public.plain-text',
  ],
};

export async function pickFiles(
  pick: FilePickerLibrary,
  kind: keyof typeof TYPE_IDENTIFIERS,
): Promise<PickedFile[]> {
  try {
    const picked = await pick({
      mode: 'import',
      type: TYPE_IDENTIFIERS[kind],
      allowMultiSelection: kind === 'any',
    });
    // A folder comes without these fields, whatever the library's types say.
    return picked.map(({ uri, name = null, type = null }) => ({
      path: pathFromUrl(uri),
      name,
      mimeType: type,
    }));
  } catch (error) {
    if (fieldsOf(error).code === CANCELLED) return [];
    throw error;
  }
}
