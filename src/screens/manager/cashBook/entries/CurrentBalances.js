import { getAccountBalance } from '@bluebell/functions/domain/cashBook/statement';
import { ACCOUNTS } from '@bluebell/functions/domain/posting/accounts';
import FigureRow from '../../../../components/FigureRow';
import { ACCOUNT_LABELS } from '../../../../constants/moneyLabels';
import useLiveQuery from '../../../../hooks/useLiveQuery';
import useSalon from '../../../../hooks/useSalon';
import { BALANCES_QUERY } from '../../../../services/queries/cashBook';

export default function CurrentBalances() {
  const { formatMoney } = useSalon();
  const { data: balances } = useLiveQuery(BALANCES_QUERY);
  const figures = ACCOUNTS.map((account) => ({
    label: ACCOUNT_LABELS[account],
    value: balances === undefined ? '–' : formatMoney(getAccountBalance(balances, account)),
  }));
  return <FigureRow figures={figures} />;
}
