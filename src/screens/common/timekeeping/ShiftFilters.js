import SelectInput from '../../../components/form/SelectInput';
import Grid from '../../../components/Grid';
import PeriodChips from '../../../components/PeriodChips';
import { useStaff } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';
import { toRecordOptions } from '../../../utils/options';

export default function ShiftFilters({ period, staffId, onStaffChange }) {
  const { hasPermission } = useSalon();
  const staff = useStaff();

  return (
    <Grid>
      <PeriodChips period={period} />
      {hasPermission('manageShifts') && (
        <SelectInput
          label="Whose shifts"
          options={[{ value: null, label: 'Everyone' }, ...toRecordOptions(staff.data)]}
          value={staffId}
          onChange={onStaffChange}
        />
      )}
    </Grid>
  );
}
