import { File } from 'expo-file-system';

/** Reads the picker's temporary copy of a file, then deletes it, since it holds customers' details. */
export async function readAssetBase64({ uri }) {
  const file = new File(uri);
  const content = await file.base64();
  file.delete();
  return content;
}
