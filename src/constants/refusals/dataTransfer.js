import { FILE_REFUSAL_MESSAGES } from '@bluebell/functions/domain/dataImport/fileRefusals';

export default {
  ...FILE_REFUSAL_MESSAGES,
  import_closed: 'This import was finished or undone on another device. Choose the file again.',
  merge_too_large: 'That customer has too much history to move. Keep them, and merge the other one into them.',
};
