import { computeCount } from '@bluebell/functions/domain/cashBook/closing';
import { closeDaySchema } from '@bluebell/functions/domain/cashBook/schemas';
import { formatDay, formatTime } from '@bluebell/functions/domain/time/timeText';
import Card from '../../../../components/Card';
import AmountInput from '../../../../components/form/AmountInput';
import Field from '../../../../components/form/Field';
import FormScreen from '../../../../components/form/FormScreen';
import Grid from '../../../../components/Grid';
import Notice from '../../../../components/Notice';
import Stack from '../../../../components/Stack';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useCommandForm from '../../../../hooks/useCommandForm';
import useSalon from '../../../../hooks/useSalon';
import { askConfirmation } from '../../../../store/feedback';
import UnbilledVisitsNotice from '../../../common/calendar/UnbilledVisitsNotice';
import OpeningBalancesNotice from '../OpeningBalancesNotice';
import AmountLinesCard from './AmountLinesCard';
import { describeDifference, listCountLines, listExpectedLines } from './closingLines';

/** Repeats the difference under the field, because a phone's keyboard covers the card that shows it. */
function getCountHint(count, business) {
  if (!count) return 'All the notes and coins in the drawer.';
  if (count.difference === 0) return 'That is exactly as expected.';
  return `That is ${describeDifference(count.difference, business).label}.`;
}

export default function CloseDayForm({ drawer, lastClosing }) {
  const { business, today } = useSalon();
  const { replaceScreen } = useAppNavigation();
  const { expected } = drawer;

  function confirmDifference(input) {
    const { difference } = computeCount(input, expected);
    if (difference === 0) return true;
    return askConfirmation({
      title: `The drawer is ${describeDifference(difference, business).label}`,
      message: `The difference will be recorded as ${difference < 0 ? 'an expense' : 'other income'}.`,
      confirmLabel: 'Close anyway',
      cancelLabel: 'Count again',
    });
  }

  const form = useCommandForm({
    command: 'closeDay',
    schema: closeDaySchema,
    initialValues: { counted: null, banked: null, note: '' },
    toInput: (values) => ({ ...values, expected }),
    confirmSubmit: confirmDifference,
    successMessage: 'Day closed',
    onSaved: ({ id }) => replaceScreen('DayClosing', { id }),
  });
  const { data: validInput } = closeDaySchema.safeParse(form.values);
  const count = validInput && computeCount(validInput, expected);

  return (
    <FormScreen
      title="Close the day"
      subtitle={formatDay(today, 'EEEE d MMMM')}
      form={form}
      submit={{ label: 'Close the day' }}
    >
      {lastClosing?.day === today && !form.isSubmitting && (
        <Notice
          message={`Already counted today at ${formatTime(lastClosing.at, business.timezone)}. This count starts from there.`}
        />
      )}
      <UnbilledVisitsNotice toDay={today} />
      <OpeningBalancesNotice />
      <Grid>
        <AmountLinesCard title="In the drawer" lines={listExpectedLines(drawer, business)} />
        <Stack>
          <Card>
            <Field name="counted" label="Counted cash" hint={getCountHint(count, business)} as={AmountInput} />
            <Field name="banked" label="Goes to the bank" hint="The rest stays in the drawer." as={AmountInput} />
            <Field name="note" label="Note" placeholder="Optional" />
          </Card>
          {count && <AmountLinesCard title="The count" lines={listCountLines(count, business)} />}
        </Stack>
      </Grid>
    </FormScreen>
  );
}
