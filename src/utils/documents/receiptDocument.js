import { renderReceiptBody } from '@bluebell/functions/domain/receipts/renderReceiptHtml';
import { createDocument } from './documentPage';

export function createReceiptDocument({ receipt, business, paper }) {
  return createDocument({ business, paper, title: receipt.title, body: renderReceiptBody(receipt, business) });
}
