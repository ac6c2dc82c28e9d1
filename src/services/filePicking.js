import { getDocumentAsync } from 'expo-document-picker';
import { readAssetBase64 } from './assetReading';

/** Resolves to `{ name, size, readBase64() }`, or null when the user cancels. */
export async function pickFile() {
  // Any type is offered, because Android providers label CSV files inconsistently.
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets) return null;
  const [asset] = assets;
  return { name: asset.name, size: asset.size, readBase64: () => readAssetBase64(asset) };
}
