import { useState } from 'react';
import { Button } from '../../../components/Button';
import { useServices } from '../../../store/services';
import { fileActions } from '../fileActions';
import type { ProofFile } from '../proofFiles';
import { Explanation } from './Explanation';
import { ImageView } from './ImageView';

const PDF_FAULTS = {
  locked: {
    icon: 'lock-closed-outline',
    title: 'This PDF is locked',
    body: 'Open it in Quick Look to enter its password.',
  },
  unreadable: {
    icon: 'document-text-outline',
    title: "This PDF can't be read",
    body: 'It may be damaged. Share it to try another app.',
  },
} as const;

interface Props {
  file: ProofFile;
  onPageCount(count: number): void;
}

/** Fills its parent with the file, or with the reason why it can't. */
export function FileView({ file, onPageCount }: Props) {
  const services = useServices();
  const { PdfView } = services.device.views;
  const { quickLook, remove } = fileActions(services, file);
  const [pdfFault, setPdfFault] = useState<keyof typeof PDF_FAULTS>();

  switch (file.kind) {
    case 'image':
      return <ImageView file={file} />;
    case 'pdf':
      return pdfFault ? (
        <Explanation {...PDF_FAULTS[pdfFault]}>
          {pdfFault === 'locked' && <Button {...quickLook} />}
        </Explanation>
      ) : (
        <PdfView path={file.path} onLoad={onPageCount} onError={setPdfFault} />
      );
    case 'other':
      return (
        <Explanation icon="document-outline" title={file.fileName}>
          <Button {...quickLook} />
        </Explanation>
      );
    case 'missing':
      return (
        <Explanation
          icon="help"
          tone="quiet"
          title="File not found"
          body="It is no longer on this iPhone."
        >
          <Button kind="danger" {...remove} />
        </Explanation>
      );
  }
}
