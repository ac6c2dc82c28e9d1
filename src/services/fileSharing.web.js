/** Downloads `content`, a string or Uint8Array. */
export async function shareFile({ fileName, content, mimeType }) {
  const url = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  URL.revokeObjectURL(url);
}
