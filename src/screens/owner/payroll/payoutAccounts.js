import { ACCOUNT_LABELS } from '../../../constants/moneyLabels';
import { toOptions } from '../../../utils/options';

/** The card terminal is omitted, because it only receives money. */
export const PAYOUT_ACCOUNT_OPTIONS = toOptions(ACCOUNT_LABELS, ['drawer', 'bank']);
