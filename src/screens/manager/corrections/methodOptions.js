import { MONEY_METHODS } from '@bluebell/functions/domain/posting/accounts';
import { METHOD_LABELS } from '@bluebell/functions/domain/receipts/methodLabels';
import { toOptions } from '../../../utils/options';

export const MONEY_METHOD_OPTIONS = toOptions(METHOD_LABELS, MONEY_METHODS);

/** The default correction of `method`: cash and card are the two that get mixed up. */
export function suggestOtherMethod(method) {
  return method === 'card' ? 'cash' : 'card';
}
