import { unique } from 'remeda';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/ChipGroup';
import Labeled from '../../../components/form/Labeled';
import SelectInput from '../../../components/form/SelectInput';
import Sheet from '../../../components/overlay/Sheet';
import { useStaff } from '../../../hooks/useCatalog';
import { toOptions, toRecordOptions } from '../../../utils/options';
import { COUNTS_AS_LABELS, ENTRY_TYPE_DISPLAY } from './entryDisplay';
import useCashCategories from './useCashCategories';

const ANY_OPTION = { value: null, label: 'Any' };
const TYPE_OPTIONS = [ANY_OPTION, ...toOptions(ENTRY_TYPE_DISPLAY)];
const COUNTS_AS_OPTIONS = [ANY_OPTION, ...toOptions(COUNTS_AS_LABELS, ['expense', 'income'])];

export default function EntryFilterSheet({ filters, dayTotals = [], onChange, onClose }) {
  const { data: categories = [] } = useCashCategories();
  const { data: staff = [] } = useStaff();
  // Entries keep the name that they were recorded with, which a rename removes from the categories.
  const recordedNames = dayTotals.flatMap(({ expenses, income }) => Object.keys({ ...expenses, ...income }));
  const categoryNames = unique(
    [...categories.map(({ name }) => name), ...recordedNames, filters.category].filter(Boolean),
  );
  const categoryOptions = [ANY_OPTION, ...categoryNames.map((name) => ({ value: name, label: name }))];

  function renderFilter({ field, label, Input, options }) {
    return (
      <Labeled label={label}>
        <Input
          label={label}
          options={options}
          value={filters[field]}
          onChange={(value) => onChange({ ...filters, [field]: value })}
        />
      </Labeled>
    );
  }

  return (
    <Sheet title="Filter entries" onClose={onClose} footer={<Button label="Show entries" onPress={onClose} />}>
      {renderFilter({ field: 'type', label: 'Type', Input: ChipGroup, options: TYPE_OPTIONS })}
      {renderFilter({ field: 'countsAs', label: 'Counts as', Input: ChipGroup, options: COUNTS_AS_OPTIONS })}
      {renderFilter({ field: 'category', label: 'Category', Input: SelectInput, options: categoryOptions })}
      {renderFilter({
        field: 'byStaffId',
        label: 'Recorded by',
        Input: SelectInput,
        options: [ANY_OPTION, ...toRecordOptions(staff)],
      })}
    </Sheet>
  );
}
