import { isBookable } from '@bluebell/functions/domain/availability/performers';
import { useNavigation } from '@react-navigation/native';
import ChipGroup from '../../../components/ChipGroup';
import Screen from '../../../components/frame/Screen';
import Grid from '../../../components/Grid';
import { useStaff } from '../../../hooks/useCatalog';
import { toRecordOptions } from '../../../utils/options';
import TimeOffCard from './TimeOffCard';
import WeeklyHoursCard from './WeeklyHoursCard';

export default function WorkingHoursScreen({ staffId }) {
  const navigation = useNavigation();
  const staff = useStaff();
  const member = staff.data.find(({ id }) => id === staffId) ?? staff.active.find(isBookable) ?? staff.active[0];
  const listedStaff = staff.data.filter((other) => isBookable(other) || other === member);

  return (
    <Screen isNarrow title="Working hours" subtitle={`Hours, breaks and time off of ${member.name}`}>
      <ChipGroup
        isScrollable
        label="Staff member"
        options={toRecordOptions(listedStaff)}
        value={member.id}
        onChange={(newStaffId) => navigation.setParams({ staffId: newStaffId })}
      />
      <Grid>
        <WeeklyHoursCard member={member} />
        <TimeOffCard member={member} />
      </Grid>
    </Screen>
  );
}
