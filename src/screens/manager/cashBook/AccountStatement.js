import { buildStatement, getAccountBalance } from '@bluebell/functions/domain/cashBook/statement';
import { formatSignedMoney } from '@bluebell/functions/domain/money/amountText';
import { negate } from '@bluebell/functions/domain/money/arithmetic';
import { ACCOUNTS } from '@bluebell/functions/domain/posting/accounts';
import { countDaysBetween } from '@bluebell/functions/domain/time/days';
import { formatDay, formatRelativeDay, formatTime } from '@bluebell/functions/domain/time/timeText';
import FigureRow from '../../../components/FigureRow';
import MoneyCard from '../../../components/MoneyCard';
import { ACCOUNT_LABELS } from '../../../constants/moneyLabels';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { LAST_CLOSING_QUERY } from '../../../services/queries/cashBook';

const BALANCE_LABELS = { drawer: 'In the drawer', bank: 'In the bank', terminal: 'On the card terminal' };

function describePastDay(day, today) {
  return ['today', 'yesterday'][countDaysBetween(day, today)] ?? `on ${formatRelativeDay(day, today)}`;
}

/** Opening + in − out for `range`, under the closing balance. */
export default function AccountStatement({ totals, account, range }) {
  const { business, today, formatMoney } = useSalon();
  const { data: lastClosing } = useLiveQuery(LAST_CLOSING_QUERY);
  const { opening, moneyIn, moneyOut, closing } = buildStatement(totals, account);
  const isPast = range.toDay < today;

  function getCaption() {
    const formatBalance = (name) => `${ACCOUNT_LABELS[name]}: ${formatMoney(getAccountBalance(totals.balances, name))}`;
    if (!account) return ACCOUNTS.map(formatBalance).join('\n');
    if (isPast) return 'Closing balance';
    if (account === 'bank') return 'Transfers, deposits and card payouts';
    if (account === 'terminal') return 'Card payments not yet moved to the bank';
    if (!lastClosing) return 'Not counted yet';
    return `Last counted ${describePastDay(lastClosing.day, today)} at ${formatTime(lastClosing.at, business.timezone)}`;
  }

  const dayText = isPast ? `on ${formatDay(range.toDay)}` : 'now';
  return (
    <>
      <MoneyCard
        label={`${BALANCE_LABELS[account] ?? 'In all accounts'} ${dayText}`}
        value={formatMoney(closing)}
        caption={getCaption()}
      />
      <FigureRow
        figures={[
          { label: 'Opening', value: formatMoney(opening) },
          { label: 'In', value: formatSignedMoney(moneyIn, business), color: moneyIn > 0 ? 'success' : 'text' },
          { label: 'Out', value: formatMoney(negate(moneyOut)), color: moneyOut > 0 ? 'danger' : 'text' },
        ]}
      />
    </>
  );
}
