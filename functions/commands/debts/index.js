import { createPreviewCommand } from '../invoices/createPreviewCommand.js';
import correctCollectionMethod from './correctCollectionMethod.js';

export { default as collectDebt } from './collectDebt.js';
export { default as writeOffDebt } from './writeOffDebt.js';
export { correctCollectionMethod };

export const previewCorrectCollectionMethod = createPreviewCommand(correctCollectionMethod);
