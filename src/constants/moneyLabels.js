import { MONEY_METHODS } from '@bluebell/functions/domain/posting/accounts';
import { METHOD_LABELS } from '@bluebell/functions/domain/receipts/methodLabels';

export const MONEY_METHOD_OPTIONS = MONEY_METHODS.map((method) => ({ value: method, label: METHOD_LABELS[method] }));

export const ACCOUNT_LABELS = { drawer: 'Drawer', bank: 'Bank', terminal: 'Card terminal' };
