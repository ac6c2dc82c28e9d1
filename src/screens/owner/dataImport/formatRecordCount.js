import { formatCount } from '@bluebell/functions/domain/text';
import { IMPORT_KIND_DISPLAY } from './importKinds';

export function formatRecordCount(kind, count) {
  return formatCount(count, IMPORT_KIND_DISPLAY[kind].noun);
}
