import { lazy, Suspense, type ComponentType } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { PdfProps } from 'react-native-pdf';
import type { NativeViews, PdfViewProps } from '../views';
import { urlFromPath } from './fileUrl';

type LoadPdfLibrary = () => Promise<{ default: ComponentType<PdfProps> }>;

/** The library is loaded when the first PDF is shown, not at launch. */
export function createPdfView(load: LoadPdfLibrary): NativeViews['PdfView'] {
  const Pdf = lazy(load);
  return function PdfView({ path, onLoad, onError }: PdfViewProps) {
    // The library decodes the URL twice: in JavaScript, and again natively.
    const uri = urlFromPath(path).replaceAll('%', '%25');
    return (
      <Suspense>
        <Pdf
          source={{ uri }}
          onLoadComplete={(pageCount) => onLoad(pageCount)}
          onError={({ message }) =>
            onError(message.startsWith('Password') ? 'locked' : 'unreadable')
          }
          renderActivityIndicator={() => <ActivityIndicator />}
          style={styles.pages}
        />
      </Suspense>
    );
  };
}

const styles = StyleSheet.create({
  pages: { flex: 1, alignSelf: 'stretch', backgroundColor: 'transparent' },
});
