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
      message: 'Choose Receive stock in Inventory when goods arrive.',
    },
  },
  counts: {
    label: 'Stock counts',
    descriptor: STOCK_COUNTS_QUERY,
    empty: {
      icon: 'clipboard',
      hue: 'orange',
      title: 'No counts yet',
      message: 'Choose Count stock in Inventory to check the shelves.',
    },
  },
};

export default function StockHistoryScreen() {
  const { business, today, formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const staff = useStaff();
  const [section, setSection] = useState('deliveries');
  const query = usePagedQuery(SECTIONS[section].descriptor);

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
    <Screen title="Deliveries and counts" isNarrow isScrollable={false}>
      <ChipGroup label="History" options={toOptions(SECTIONS)} value={section} onChange={setSection} />
      <RecordList
        query={query}
        renderRow={section === 'deliveries' ? renderDelivery : renderStockCount}
        empty={SECTIONS[section].empty}
      />
    </Screen>
  );
}
