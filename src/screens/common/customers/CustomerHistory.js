import { useState } from 'react';
import Chip from '../../../components/Chip';
import ChipGroup from '../../../components/ChipGroup';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import { toOptions } from '../../../utils/options';
import CustomerInvoices from '../../manager/invoices/CustomerInvoices';
import CustomerNotes from './CustomerNotes';
import CustomerVisits from './CustomerVisits';

const SECTION_LABELS = { visits: 'Visits', invoices: 'Invoices', notes: 'Notes' };

export default function CustomerHistory({ customer }) {
  const { hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const [section, setSection] = useState('visits');
  const sections = hasPermission('manageSales') ? ['visits', 'invoices', 'notes'] : ['visits', 'notes'];
  return (
    <Stack>
      <Row wrap>
        <ChipGroup
          label="History"
          options={toOptions(SECTION_LABELS, sections)}
          value={section}
          onChange={setSection}
        />
        {hasPermission('readCharts') && (
          <Chip
            label="Chart"
            aria-label="Open chart"
            onPress={() => openScreen('Chart', { customerId: customer.id })}
          />
        )}
      </Row>
      {section === 'visits' && <CustomerVisits customerId={customer.id} />}
      {section === 'invoices' && <CustomerInvoices customerId={customer.id} />}
      {section === 'notes' && <CustomerNotes customer={customer} />}
    </Stack>
  );
}
