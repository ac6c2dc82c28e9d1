import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import { shareFile } from './fileSharing';

function toPrintOptions({ html, pageSize: { width, height, margin } }) {
  // iOS ignores the margin in @page.
  return { html, width, height, margins: { top: margin, right: margin, bottom: margin, left: margin } };
}

export async function printDocument(printable) {
  try {
    await Print.printAsync(toPrintOptions(printable));
  } catch (error) {
    // iOS rejects with this code when the user closes the print dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function sharePdf(printable) {
  const { uri } = await Print.printToFileAsync(toPrintOptions(printable));
  const temporaryFile = new File(uri);
  const content = await temporaryFile.bytes();
  temporaryFile.delete();
  await shareFile({ fileName: `${printable.title}.pdf`, content, mimeType: 'application/pdf' });
}
