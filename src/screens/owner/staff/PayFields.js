import { addMonths, getMonth, listMonths } from '@bluebell/functions/domain/time/days';
import { formatMonth } from '@bluebell/functions/domain/time/timeText';
import Card from '../../../components/Card';
import AmountInput from '../../../components/form/AmountInput';
import Field from '../../../components/form/Field';
import PercentInput from '../../../components/form/PercentInput';
import PickerInput from '../../../components/form/PickerInput';
import Grid from '../../../components/Grid';
import useSalon from '../../../hooks/useSalon';
import { toOptions } from '../../../utils/options';

const PAY_BASIS_OPTIONS = toOptions({ monthly: 'Monthly', hourly: 'Hourly' });
const PAST_MONTH_COUNT = 12;
const FUTURE_MONTH_COUNT = 6;

function listMonthOptions(currentMonth) {
  const months = listMonths(addMonths(currentMonth, -PAST_MONTH_COUNT), addMonths(currentMonth, FUTURE_MONTH_COUNT));
  return months.map((month) => ({ value: month, label: formatMonth(month) }));
}

export default function PayFields({ payBasis }) {
  const { today } = useSalon();
  return (
    <>
      <Card title="Base pay">
        <Grid wideColumns={3}>
          <Field name="payBasis" label="Pay basis" as={PickerInput} options={PAY_BASIS_OPTIONS} />
          <Field name="baseRate" label={payBasis === 'hourly' ? 'Rate per hour' : 'Rate per month'} as={AmountInput} />
          <Field
            name="rateFrom"
            label="Applies from"
            hint="Earlier months keep their rate."
            as={PickerInput}
            options={listMonthOptions(getMonth(today))}
          />
        </Grid>
      </Card>
      <Card title="Commission">
        <Grid wideColumns={3}>
          <Field
            name="commissionRates.service"
            label="On services"
            hint="Leave empty to use the rate set on each service."
            as={PercentInput}
          />
          <Field name="commissionRates.product" label="On products sold" placeholder="0" as={PercentInput} />
          <Field name="commissionRates.card" label="On cards sold" placeholder="0" as={PercentInput} />
        </Grid>
      </Card>
    </>
  );
}
