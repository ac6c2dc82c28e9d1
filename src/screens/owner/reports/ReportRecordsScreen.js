import { negate } from '@bluebell/functions/domain/money/arithmetic';
import { MONEY_METHODS } from '@bluebell/functions/domain/posting/accounts';
import { METHOD_LABELS } from '@bluebell/functions/domain/receipts/methodLabels';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDayRange, formatRelativeDay } from '@bluebell/functions/domain/time/timeText';
import Screen from '../../../components/frame/Screen';
import ListRow from '../../../components/ListRow';
import PeriodChips from '../../../components/PeriodChips';
import RecordList from '../../../components/RecordList';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import usePagedQuery from '../../../hooks/usePagedQuery';
import usePeriod from '../../../hooks/usePeriod';
import useSalon from '../../../hooks/useSalon';
import { buildLedgerQuery } from '../../../services/queries/ledgers';
import { getSourceRoute } from '../../../utils/sourceRoutes';

const getAmount = (record) => record.amount;

/** For each figure, the ledger records that it sums, and what each adds: `getAmount` in money, or its `countField`. */
const SOURCE_BY_FIGURE = {
  received: { title: 'Money received', ledger: 'payments', where: ['method', 'in', MONEY_METHODS], getAmount },
  cardPaid: {
    title: 'Paid by courses and prepaid',
    ledger: 'payments',
    where: ['method', 'in', ['course', 'prepaid']],
    getAmount,
  },
  debtCollected: { title: 'Debts collected', ledger: 'payments', where: ['purpose', '==', 'collection'], getAmount },
  tips: { title: 'Tips', ledger: 'payments', where: ['purpose', '==', 'tip'], getAmount },
  writtenOff: {
    title: 'Debts written off',
    ledger: 'debtMoves',
    where: ['purpose', '==', 'write_off'],
    getAmount: (move) => negate(move.amount),
  },
  visitCount: { title: 'Visits', ledger: 'visitMoves', where: ['status', '==', 'completed'], countField: 'count' },
  noShowCount: { title: 'No-shows', ledger: 'visitMoves', where: ['status', '==', 'no_show'], countField: 'count' },
  newCustomerCount: {
    title: 'New customers',
    ledger: 'revenueEntries',
    where: ['newCustomerCount', 'in', [1, -1]],
    countField: 'newCustomerCount',
  },
  returningCustomerCount: {
    title: 'Returning customers',
    ledger: 'revenueEntries',
    where: ['returningCustomerCount', 'in', [1, -1]],
    countField: 'returningCustomerCount',
  },
};

const LABEL_BY_EVENT = { void: 'Void', correction: 'Correction' };

const EMPTY_STATE = {
  icon: 'search',
  hue: 'grey',
  title: 'None on these dates',
  message: 'Choose other dates to see more.',
};

export default function ReportRecordsScreen({ figure, fromDay, toDay }) {
  const { today, formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const { getName } = useCustomerDirectory();
  const period = usePeriod('week', { fromDay, toDay });
  const source = SOURCE_BY_FIGURE[figure] ?? SOURCE_BY_FIGURE.received;
  const recordsQuery = usePagedQuery(
    buildLedgerQuery({ ledger: source.ledger, where: [source.where], range: period.range }),
  );

  function renderRecord(record) {
    const route = getSourceRoute(record);
    const dayText = record.refKind !== 'appointment' && formatRelativeDay(record.day, today);
    return (
      <ListRow
        avatarName={getName(record.customerId)}
        title={getName(record.customerId)}
        caption={joinCaption(dayText, LABEL_BY_EVENT[record.event], record.refLabel, METHOD_LABELS[record.method])}
        value={source.getAmount && formatMoney(source.getAmount(record))}
        badge={record[source.countField] < 0 && { label: 'Taken back', hue: 'grey' }}
        onPress={route && (() => openScreen(route.name, route.params))}
      />
    );
  }

  return (
    <Screen title={source.title} subtitle={formatDayRange(period.range)} isNarrow isScrollable={false}>
      <PeriodChips period={period} />
      <RecordList query={recordsQuery} renderRow={renderRecord} empty={EMPTY_STATE} />
    </Screen>
  );
}
