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
import AmountLinesCard from './AmountLinesCard';
import { describeDifference, listCountLines, listExpectedLines } from './closingLines';

export default function CloseDayForm({ drawer, lastClosing }) {
  const { business, today } = useSalon();
  const { replaceScreen } = useAppNavigation();
  const { expected } = drawer;

  function confirmDifference(input) {
    const { difference } = computeCount(input, expected);
    if (difference === 0) return true;
    return askConfirmation({
      title: `The drawer is ${describeDifference(difference, business).label}`,
      message: `The difference will be posted as ${difference < 0 ? 'an expense' : 'other income'}.`,
      confirmLabel: 'Post and close',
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
      <Grid>
        <AmountLinesCard title="In the drawer" lines={listExpectedLines(drawer, business)} />
        <Stack>
          <Card>
            <Field name="counted" label="Counted cash" hint="All the notes and coins in the drawer." as={AmountInput} />
            <Field name="banked" label="Goes to the bank" hint="The rest stays in the drawer." as={AmountInput} />
            <Field name="note" label="Note" placeholder="Optional" />
          </Card>
          {validInput && (
            <AmountLinesCard title="The count" lines={listCountLines(computeCount(validInput, expected), business)} />
          )}
        </Stack>
      </Grid>
    </FormScreen>
  );
}
