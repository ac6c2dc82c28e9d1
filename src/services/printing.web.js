const FRAME_ID = 'print-frame';

/** expo-print ignores `html` on the web, so the document is printed from a hidden frame. */
export async function printDocument({ title, html }) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title, srcdoc: html });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}

/** Browsers make PDFs through the print dialog's "Save as PDF". */
export const sharePdf = printDocument;
