import useAsyncAction from '../hooks/useAsyncAction';
import useDisclosure from '../hooks/useDisclosure';
import { shareCsv } from '../services/csvSharing';
import { sharePdf } from '../services/printing';
import Button from './Button';
import IconButton from './IconButton';
import Sheet from './overlay/Sheet';

/** A header button that offers a PDF or a CSV file. `createPdf` and `createCsv` may be asynchronous. */
export default function ExportButton({ subtitle, isReady, createPdf, createCsv }) {
  const sheet = useDisclosure();

  // The sheet closes last, because iOS cannot present the share sheet while a modal is being dismissed.
  const pdfExport = useAsyncAction(async () => {
    await sharePdf(await createPdf());
    sheet.close();
  });
  const csvExport = useAsyncAction(async () => {
    await shareCsv(await createCsv());
    sheet.close();
  });

  return (
    <>
      <IconButton icon="share" label="Export" disabled={!isReady} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title="Export" subtitle={subtitle} onClose={sheet.close}>
          <Button label="PDF document" icon="document-text" isBusy={pdfExport.isBusy} onPress={pdfExport.run} />
          <Button
            label="CSV spreadsheet"
            icon="grid"
            variant="secondary"
            isBusy={csvExport.isBusy}
            onPress={csvExport.run}
          />
        </Sheet>
      )}
    </>
  );
}
