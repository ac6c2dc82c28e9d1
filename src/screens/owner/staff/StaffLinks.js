import { getMonth } from '@bluebell/functions/domain/time/days';
import { formatMonth } from '@bluebell/functions/domain/time/timeText';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';

export default function StaffLinks({ member }) {
  const { today } = useSalon();
  const { openScreen } = useAppNavigation();
  const { id: staffId, takesBookings, isDoctor } = member;
  const month = getMonth(today);

  return (
    <ListCard>
      {(takesBookings || isDoctor) && (
        <ListRow
          icon="medkit"
          hue="purple"
          title="Practitioner profile"
          caption={isDoctor ? 'Licence, services and visits' : 'Qualifications, services and visits'}
          onPress={() => openScreen('Practitioner', { staffId })}
        />
      )}
      {takesBookings && (
        <ListRow
          icon="calendar"
          title="Working hours"
          caption="Weekly hours, breaks and time off"
          onPress={() => openScreen('WorkingHours', { staffId })}
        />
      )}
      <ListRow
        icon="time"
        hue="orange"
        title="Shifts"
        caption="When they clocked in and out"
        onPress={() => openScreen('Timekeeping', { staffId })}
      />
      <ListRow
        icon="cash"
        hue="green"
        title="Payslip"
        caption={formatMonth(month)}
        onPress={() => openScreen('Payslip', { staffId, month })}
      />
    </ListCard>
  );
}
