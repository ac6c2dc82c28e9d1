import { formatCsv } from '@bluebell/functions/domain/csv';
import { shareFile } from './fileSharing';

export function shareCsv({ title, rows }) {
  return shareFile({ fileName: `${title}.csv`, content: formatCsv(rows), mimeType: 'text/csv' });
}
