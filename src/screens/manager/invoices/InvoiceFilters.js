import { formatDayRange } from '@bluebell/functions/domain/time/timeText';
import { useState } from 'react';
import Chip from '../../../components/Chip';
import CustomerPickerSheet from '../../../components/customers/CustomerPickerSheet';
import DayRangeSheet from '../../../components/DayRangeSheet';
import OptionSheet from '../../../components/overlay/OptionSheet';
import Row from '../../../components/Row';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useSalon from '../../../hooks/useSalon';
import useOptionFilters from './useOptionFilters';

const NO_DAYS = { fromDay: undefined, toDay: undefined };
// Setting one of these clears the others, because the query supports one at a time.
const NO_EXCLUSIVE_FILTERS = { customerId: undefined, staffId: undefined, itemId: undefined, method: undefined };

/** One chip per filter. Tapping a chip opens its sheet, or clears the filter when it is set. */
export default function InvoiceFilters({ filters, onChange }) {
  const { today } = useSalon();
  const { getName } = useCustomerDirectory();
  const [openFilterName, setOpenFilterName] = useState(null);
  const optionFilters = useOptionFilters({ needsItems: Boolean(filters.itemId) || openFilterName === 'itemId' });

  const closeSheet = () => setOpenFilterName(null);
  const applyExclusiveFilter = (value) => onChange({ ...NO_EXCLUSIVE_FILTERS, [openFilterName]: value });
  const openOptionFilter = optionFilters.find(({ name }) => name === openFilterName);

  function renderChip({ name, label, icon }, valueLabel, clearedFilters = NO_EXCLUSIVE_FILTERS) {
    if (!filters[name]) return <Chip key={name} label={label} icon={icon} onPress={() => setOpenFilterName(name)} />;
    const text = valueLabel ?? label;
    return (
      <Chip
        key={name}
        label={text}
        aria-label={`Remove filter: ${text}`}
        icon="close"
        isSelected
        onPress={() => onChange(clearedFilters)}
      />
    );
  }

  return (
    <Row wrap>
      {renderChip(
        { name: 'fromDay', label: 'Dates', icon: 'calendar' },
        filters.fromDay && formatDayRange(filters),
        NO_DAYS,
      )}
      {renderChip({ name: 'customerId', label: 'Customer', icon: 'person' }, getName(filters.customerId))}
      {optionFilters.map((filter) =>
        renderChip(filter, filter.options.find(({ value }) => value === filters[filter.name])?.label),
      )}
      {openFilterName === 'fromDay' && (
        <DayRangeSheet range={{ fromDay: today, toDay: today }} onChange={onChange} onClose={closeSheet} />
      )}
      {openFilterName === 'customerId' && (
        <CustomerPickerSheet canAdd={false} onSelect={applyExclusiveFilter} onClose={closeSheet} />
      )}
      {openOptionFilter && (
        <OptionSheet
          title={openOptionFilter.label}
          options={openOptionFilter.options}
          onSelect={applyExclusiveFilter}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
