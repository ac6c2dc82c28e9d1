import { addDays } from '@bluebell/functions/domain/time/days';
import { DAYS_PER_WEEK } from '@bluebell/functions/domain/time/durations';
import { getInstant, getMinuteOfDay } from '@bluebell/functions/domain/time/zonedTime';
import { useFormikContext } from 'formik';
import { StyleSheet } from 'react-native';
import Card from '../../../../components/Card';
import ChipGroup from '../../../../components/ChipGroup';
import DateInput from '../../../../components/form/DateInput';
import Field from '../../../../components/form/Field';
import Labeled from '../../../../components/form/Labeled';
import SwitchRow from '../../../../components/form/SwitchRow';
import TimeInput from '../../../../components/form/TimeInput';
import Row from '../../../../components/Row';
import useSalon from '../../../../hooks/useSalon';
import FirstAvailableButton from './FirstAvailableButton';
import FreeTimes from './FreeTimes';
import { getCurrentMinuteStart } from './useAppointmentForm';

const REBOOKING_WEEK_COUNTS = [2, 4, 6];

export default function StartCard({ availability }) {
  const { business, today } = useSalon();
  const { timezone } = business;
  const { values, initialValues, setValues } = useFormikContext();
  const { id, day, start, staffId, isWalkIn } = values;
  const startMinute = start && getMinuteOfDay(start, timezone);
  const isRebooking = initialValues.serviceIds.length > 0 && !initialValues.start;
  const rebookingOptions = REBOOKING_WEEK_COUNTS.map((weekCount) => ({
    value: addDays(today, weekCount * DAYS_PER_WEEK),
    label: `${weekCount} weeks`,
    style: styles.shortcut,
  }));

  function selectDay(newDay) {
    setValues({ ...values, day: newDay, start: start && getInstant(newDay, startMinute, timezone) });
  }

  function selectStart(newStart) {
    setValues({ ...values, start: newStart, staffId: staffId ?? availability.listFreeStaffIds(newStart)[0] ?? null });
  }

  function toggleWalkIn() {
    const walkInValues = isWalkIn ? {} : { day: today, start: getCurrentMinuteStart(), repeat: null };
    setValues({ ...values, ...walkInValues, isWalkIn: !isWalkIn });
  }

  function isFree(slotStart) {
    const freeStaffIds = availability.listFreeStaffIds(slotStart);
    return staffId ? freeStaffIds.includes(staffId) : freeStaffIds.length > 0;
  }

  return (
    <Card>
      {!isWalkIn && (
        <>
          {isRebooking && (
            <Labeled label="Next visit in">
              <ChipGroup label="Next visit in" options={rebookingOptions} value={day} onChange={selectDay} />
            </Labeled>
          )}
          <Row align="flex-start">
            <Field
              name="day"
              label="Date"
              as={DateInput}
              minDay="2000-01-02"
              onChange={selectDay}
              style={styles.date}
            />
            <Field
              name="start"
              label="Time"
              as={TimeInput}
              value={startMinute}
              onChange={(minute) => selectStart(getInstant(day, minute, timezone))}
              style={styles.time}
            />
          </Row>
          <FreeTimes key={`${day}/${start}`} day={day} value={start} isFree={isFree} onChange={selectStart} />
          <FirstAvailableButton />
        </>
      )}
      {!id && (
        <SwitchRow
          label="Walk-in"
          hint="Starts now, and is checked in at once."
          value={isWalkIn}
          onChange={toggleWalkIn}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1 },
  date: { flex: 9 },
  time: { flex: 8 },
});
