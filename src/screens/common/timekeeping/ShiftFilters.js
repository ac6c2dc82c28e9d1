import { addDays, addMonths, getMonth, getMonthRange } from '@bluebell/functions/domain/time/days';
import { isDeepEqual } from 'remeda';
import ChipGroup from '../../../components/ChipGroup';
import DayRangeSheet from '../../../components/DayRangeSheet';
import SelectInput from '../../../components/form/SelectInput';
import Grid from '../../../components/Grid';
import { useStaff } from '../../../hooks/useCatalog';
import useDisclosure from '../../../hooks/useDisclosure';
import useSalon from '../../../hooks/useSalon';
import { toOptions, toRecordOptions } from '../../../utils/options';

const RANGE_OPTIONS = toOptions({ week: '7 days', month: 'Month', lastMonth: 'Last month', custom: 'Custom' });

export function getPresetRanges(today) {
  return {
    week: { fromDay: addDays(today, -6), toDay: today },
    month: getMonthRange(getMonth(today)),
    lastMonth: getMonthRange(addMonths(getMonth(today), -1)),
  };
}

export default function ShiftFilters({ range, staffId, onRangeChange, onStaffChange }) {
  const { today, hasPermission } = useSalon();
  const staff = useStaff();
  const rangeSheet = useDisclosure();
  const presetRanges = getPresetRanges(today);
  const selectedPreset = Object.keys(presetRanges).find((preset) => isDeepEqual(presetRanges[preset], range));

  return (
    <>
      <Grid>
        <ChipGroup
          label="Dates"
          options={RANGE_OPTIONS}
          value={selectedPreset ?? 'custom'}
          onChange={(preset) => (preset === 'custom' ? rangeSheet.open() : onRangeChange(presetRanges[preset]))}
          isScrollable
        />
        {hasPermission('manageShifts') && (
          <SelectInput
            label="Whose shifts"
            options={[{ value: null, label: 'Everyone' }, ...toRecordOptions(staff.data)]}
            value={staffId}
            onChange={onStaffChange}
          />
        )}
      </Grid>
      {rangeSheet.isOpen && <DayRangeSheet range={range} onChange={onRangeChange} onClose={rangeSheet.close} />}
    </>
  );
}
