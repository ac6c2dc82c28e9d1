import { addDays, WEEKDAYS } from '@bluebell/functions/domain/time/days';
import { fromKeys } from 'remeda';
import FormScreen from '../../../components/form/FormScreen';
import useSalon from '../../../hooks/useSalon';
import ClosedDatesCard from './ClosedDatesCard';
import OpeningHoursCard from './OpeningHoursCard';
import useSettingsForm, { SAVE_SETTINGS_BUTTON } from './useSettingsForm';
import { DEFAULT_DAY_HOURS } from './WeekdayHoursField';

// Older closed dates are dropped on save, so that the list does not grow for ever.
const CLOSED_DAY_RETENTION_DAYS = 365;

/** With `intent` set to `setHours`, the weekly hours start switched on. */
export default function OpeningHoursScreen({ intent }) {
  const { business, today } = useSalon();
  const oldestKeptDay = addDays(today, -CLOSED_DAY_RETENTION_DAYS);
  const form = useSettingsForm({
    initialValues: {
      hasOpeningHours: business.openingHours !== null || intent === 'setHours',
      openingHours: business.openingHours ?? fromKeys(WEEKDAYS, () => DEFAULT_DAY_HOURS),
      closedDays: business.closedDays.filter((day) => day >= oldestKeptDay),
    },
    toInput: ({ hasOpeningHours, openingHours, closedDays }) => ({
      openingHours: hasOpeningHours ? openingHours : null,
      closedDays,
    }),
  });

  return (
    <FormScreen
      title="Opening hours"
      subtitle="Booking outside them gives a warning"
      form={form}
      submit={SAVE_SETTINGS_BUTTON}
    >
      <ClosedDatesCard />
      <OpeningHoursCard />
    </FormScreen>
  );
}
