import correctPaymentMethod from './correctPaymentMethod.js';
import correctPerformer from './correctPerformer.js';
import { createPreviewCommand } from './createPreviewCommand.js';
import refundInvoice from './refundInvoice.js';
import voidInvoice from './voidInvoice.js';

export { default as emailReceipt } from './emailReceipt.js';
export { correctPaymentMethod, correctPerformer, refundInvoice, voidInvoice };

export const previewCorrectPaymentMethod = createPreviewCommand(correctPaymentMethod);
export const previewCorrectPerformer = createPreviewCommand(correctPerformer);
export const previewRefundInvoice = createPreviewCommand(refundInvoice);
export const previewVoidInvoice = createPreviewCommand(voidInvoice);
