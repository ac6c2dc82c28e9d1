import { formatSignedMoney } from '@bluebell/functions/domain/money/amountText';
import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { formatRelativeDay } from '@bluebell/functions/domain/time/timeText';
import { useState } from 'react';
import ChipGroup from '../../../components/ChipGroup';
import Screen from '../../../components/frame/Screen';
import ListRow from '../../../components/ListRow';
import RecordList from '../../../components/RecordList';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useStaff } from '../../../hooks/useCatalog';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { DELIVERIES_QUERY, STOCK_COUNTS_QUERY } from '../../../services/queries/inventory';
import { toOptions } from '../../../utils/options';

const SECTIONS = {
  deliveries: {
    label: 'Deliveries',
    descriptor: DELIVERIES_QUERY,
    empty: {
      icon: 'download',
      hue: 'orange',
      title: 'No deliveries yet',
      message: 'Record goods when they arrive, and each delivery is kept here.',
    },
    form: { label: 'Receive stock', routeName: 'DeliveryForm' },
  },
  counts: {
    label: 'Stock counts',
    descriptor: STOCK_COUNTS_QUERY,
    empty: {
      icon: 'clipboard',
      hue: 'orange',
      title: 'No counts yet',
      message: 'Check the shelves now and then, and each count is kept here.',
    },
    form: { label: 'Count stock', routeName: 'StockCountForm' },
  },
};

export default function StockHistoryScreen() {
  const { business, today, formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const staff = useStaff();
  const [section, setSection] = useState('deliveries');
  const { descriptor, empty, form } = SECTIONS[section];
  const query = usePagedQuery(descriptor);

  function renderDelivery({ id, supplier, day, lines, totalCost, voided }) {
    return (
      <ListRow
        icon="download"
        hue="green"
        title={supplier || 'Delivery'}
        caption={joinCaption(formatRelativeDay(day, today), formatCount(lines.length, 'product'))}
        value={formatMoney(totalCost)}
        badge={voided && { label: 'Void', hue: 'grey' }}
        onPress={() => openScreen('Delivery', { id })}
      />
    );
  }

  function renderStockCount({ id, day, lines, value, byStaffId }) {
    return (
      <ListRow
        icon="clipboard"
        hue="orange"
        title={`${formatCount(lines.length, 'product')} counted`}
        caption={joinCaption(formatRelativeDay(day, today), staff.byId[byStaffId]?.name)}
        value={formatSignedMoney(value, business)}
        onPress={() => openScreen('StockCount', { id })}
      />
    );
  }

  return (
    <Screen title="Deliveries and counts" subtitle="Newest first" isNarrow isScrollable={false}>
      <ChipGroup label="History" options={toOptions(SECTIONS)} value={section} onChange={setSection} />
      <RecordList
        query={query}
        renderRow={section === 'deliveries' ? renderDelivery : renderStockCount}
        empty={{ ...empty, action: { label: form.label, isWrite: true, onPress: () => openScreen(form.routeName) } }}
      />
    </Screen>
  );
}
