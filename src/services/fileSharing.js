import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const UNSAFE_FILE_NAME_CHARACTERS = /[/\\:*?"<>|%#]/g;

/** Opens the share sheet for `content`, a string or Uint8Array. */
export async function shareFile({ fileName, content, mimeType }) {
  // The receiving app may read the file after the sheet closes, so it is deleted only by the next share.
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();

  const file = new File(directory, fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-'));
  await file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
