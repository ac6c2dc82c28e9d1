import { getFirstOpenDay } from '@bluebell/functions/domain/cashBook/entryDay';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import DateInput from '../../../../components/form/DateInput';
import Field from '../../../../components/form/Field';
import useLiveQuery from '../../../../hooks/useLiveQuery';
import useSalon from '../../../../hooks/useSalon';
import { LAST_CLOSING_QUERY } from '../../../../services/queries/cashBook';

export default function EntryDayField() {
  const { today } = useSalon();
  const { data: lastClosing } = useLiveQuery(LAST_CLOSING_QUERY);
  return (
    <Field
      name="day"
      label="Day"
      hint={lastClosing && `Last closed on ${formatDay(lastClosing.day)}. Closed days take no back-dated entries.`}
      as={DateInput}
      minDay={getFirstOpenDay(lastClosing, today)}
      maxDay={today}
    />
  );
}
