import { daySchema } from '@bluebell/functions/domain/fieldSchemas';
import { buildInvoicesQuery } from '@bluebell/functions/domain/invoices/invoiceQuery';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { omit } from 'remeda';
import Button from '../../../components/Button';
import Screen from '../../../components/frame/Screen';
import RecordList from '../../../components/RecordList';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useLiveQuery from '../../../hooks/useLiveQuery';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { buildInvoiceNumberQuery } from '../../../services/queries/invoices';
import InvoiceFilters from './InvoiceFilters';
import InvoiceRow from './InvoiceRow';
import InvoiceSearchBar from './InvoiceSearchBar';

const NO_MATCH_STATE = {
  icon: 'search',
  hue: 'grey',
  title: 'No invoices found',
  message: 'Check the number, or remove a filter.',
};

/** The filters are route params, so the dates may come from an edited URL. */
function dropInvalidDays(params) {
  const hasValidDays = [params.fromDay, params.toDay].every((day) => daySchema.safeParse(day).success);
  return hasValidDays ? params : omit(params, ['fromDay', 'toDay']);
}

export default function InvoicesScreen(params) {
  const { business } = useSalon();
  const navigation = useNavigation();
  const { openScreen } = useAppNavigation();
  const { getName } = useCustomerDirectory();
  const [numberText, setNumberText] = useState('');

  const filters = dropInvalidDays(params);
  const filteredQuery = usePagedQuery(buildInvoicesQuery(filters, business.timezone));
  const numberQuery = useLiveQuery(numberText && buildInvoiceNumberQuery(Number(numberText)));
  const noInvoicesState = {
    icon: 'receipt',
    title: 'No invoices yet',
    message: 'Every checkout makes one, and it will show here.',
    action: { label: 'Start a sale', isWrite: true, onPress: () => openScreen('Checkout') },
  };

  return (
    <Screen
      title="Invoices"
      subtitle="Newest first"
      isScrollable={false}
      actions={<Button label="Credit notes" variant="link" onPress={() => openScreen('CreditNotes')} />}
    >
      <InvoiceSearchBar
        numberText={numberText}
        status={filters.status}
        onNumberChange={setNumberText}
        onStatusChange={(status) => navigation.setParams({ status })}
      />
      <RecordList
        query={numberText ? numberQuery : filteredQuery}
        header={
          numberText === '' && (
            <InvoiceFilters filters={filters} onChange={(changes) => navigation.setParams(changes)} />
          )
        }
        renderRow={(invoice) => <InvoiceRow invoice={invoice} customerName={getName(invoice.customerId)} />}
        empty={numberText || Object.values(filters).some(Boolean) ? NO_MATCH_STATE : noInvoicesState}
      />
    </Screen>
  );
}
