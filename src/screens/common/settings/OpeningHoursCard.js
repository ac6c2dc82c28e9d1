import { WEEKDAYS } from '@bluebell/functions/domain/time/days';
import { useFormikContext } from 'formik';
import { Fragment } from 'react';
import { mapValues } from 'remeda';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import SwitchField from '../../../components/form/SwitchField';
import { SPACE } from '../../../constants/layout';
import { formatWeekday } from '../../manager/schedules/scheduleText';
import WeekdayHoursField from './WeekdayHoursField';

export default function OpeningHoursCard() {
  const { values, setFieldValue } = useFormikContext();
  const { hasOpeningHours, openingHours } = values;
  const firstOpenWeekday = WEEKDAYS.find((weekday) => openingHours[weekday]);

  function copyFirstOpenDay() {
    const copiedHours = mapValues(openingHours, (hours) => hours && openingHours[firstOpenWeekday]);
    setFieldValue('openingHours', copiedHours);
  }

  return (
    <Card gap={SPACE.sm}>
      <SwitchField name="hasOpeningHours" label="Set weekly hours" hint="Without them, any time can be booked." />
      {hasOpeningHours &&
        WEEKDAYS.map((weekday) => (
          <Fragment key={weekday}>
            <Divider />
            <WeekdayHoursField name={`openingHours.${weekday}`} label={formatWeekday(weekday)} />
            {weekday === firstOpenWeekday && (
              <Button label="Copy to all open days" icon="copy" variant="link" onPress={copyFirstOpenDay} />
            )}
          </Fragment>
        ))}
    </Card>
  );
}
