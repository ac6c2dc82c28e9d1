import { useState } from 'react';
import ChipGroup from '../../../components/ChipGroup';
import Stack from '../../../components/Stack';
import useSalon from '../../../hooks/useSalon';
import { toOptions } from '../../../utils/options';
import CustomerInvoices from '../../manager/invoices/CustomerInvoices';
import CustomerNotes from './CustomerNotes';
import CustomerVisits from './CustomerVisits';

const SECTION_LABELS = { visits: 'Visits', invoices: 'Invoices', notes: 'Notes' };

export default function CustomerHistory({ customer }) {
  const { hasPermission } = useSalon();
  const [section, setSection] = useState('visits');
  const sections = hasPermission('manageSales') ? ['visits', 'invoices', 'notes'] : ['visits', 'notes'];
  return (
    <Stack>
      <ChipGroup label="History" options={toOptions(SECTION_LABELS, sections)} value={section} onChange={setSection} />
      {section === 'visits' && <CustomerVisits customerId={customer.id} />}
      {section === 'invoices' && <CustomerInvoices customerId={customer.id} />}
      {section === 'notes' && <CustomerNotes customer={customer} />}
    </Stack>
  );
}
