import { formatDebtAge } from '@bluebell/functions/domain/debts/debtAges';
import { formatInvoiceTitle } from '@bluebell/functions/domain/invoices/invoiceRecord';
import { joinCaption } from '@bluebell/functions/domain/text';
import { useState } from 'react';
import ChipGroup from '../../../components/ChipGroup';
import Screen from '../../../components/frame/Screen';
import RecordList from '../../../components/RecordList';
import useAppNavigation from '../../../hooks/useAppNavigation';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { DEBTORS_QUERY, UNPAID_INVOICES_QUERY } from '../../../services/queries/debts';
import { toOptions } from '../../../utils/options';
import CustomerLinkRow from '../invoices/CustomerLinkRow';
import DebtAgeSummary from './DebtAgeSummary';

const VIEW_LABELS = { customers: 'By customer', invoices: 'Oldest first' };
const EMPTY_STATE = {
  icon: 'checkmark-done',
  hue: 'green',
  title: 'Nobody owes anything',
  message: 'What a customer leaves unpaid at checkout will show here.',
};

export default function DebtsScreen() {
  const { today, formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const [view, setView] = useState('customers');
  const debtsQuery = usePagedQuery(view === 'customers' ? DEBTORS_QUERY : UNPAID_INVOICES_QUERY);

  function renderDebt({ customerId, debt }, rowProps) {
    return (
      <CustomerLinkRow
        customerId={customerId}
        value={formatMoney(debt)}
        valueColor="danger"
        onPress={() => openScreen('DebtStatement', { customerId })}
        {...rowProps}
      />
    );
  }
  const renderAccount = ({ id, debt }) => renderDebt({ customerId: id, debt });
  const renderInvoice = (invoice) =>
    renderDebt(invoice, { caption: joinCaption(formatInvoiceTitle(invoice.number), formatDebtAge(invoice, today)) });

  return (
    <Screen title="Debts" subtitle="What customers still have to pay" isScrollable={false}>
      <RecordList
        query={debtsQuery}
        renderRow={view === 'customers' ? renderAccount : renderInvoice}
        empty={EMPTY_STATE}
        header={
          <>
            <DebtAgeSummary />
            <ChipGroup label="List" options={toOptions(VIEW_LABELS)} value={view} onChange={setView} />
          </>
        }
      />
    </Screen>
  );
}
