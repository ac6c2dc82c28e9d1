import { VOUCHER_DEFAULTS } from '@bluebell/functions/domain/offers/offerRecords';
import { saveVoucherSchema } from '@bluebell/functions/domain/offers/schemas';
import { formatCount } from '@bluebell/functions/domain/text';
import { pick } from 'remeda';
import Card from '../../../components/Card';
import AmountInput from '../../../components/form/AmountInput';
import DateInput from '../../../components/form/DateInput';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import NumberInput from '../../../components/form/NumberInput';
import PercentOrAmountFields from '../../../components/form/PercentOrAmountFields';
import SwitchField from '../../../components/form/SwitchField';
import Grid from '../../../components/Grid';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCommandForm from '../../../hooks/useCommandForm';

const NEW_VOUCHER = { ...VOUCHER_DEFAULTS, code: '', type: 'percent', value: null };

export default function VoucherForm({ voucher = NEW_VOUCHER }) {
  const { goBack } = useAppNavigation();
  const form = useCommandForm({
    command: 'saveVoucher',
    schema: saveVoucherSchema,
    initialValues: { ...pick(voucher, Object.keys(saveVoucherSchema.shape)), minSpend: voucher.minSpend || null },
    successMessage: 'Voucher saved',
    onSaved: goBack,
  });

  return (
    <FormScreen
      title={voucher.id ? 'Edit voucher' : 'New voucher'}
      subtitle={voucher.id ? `Used ${formatCount(voucher.used, 'time')}` : 'A code that takes money off a sale'}
      form={form}
      submit={{ label: 'Save voucher' }}
    >
      <Card>
        <Field
          name="code"
          label="Code"
          hint="Capitals do not matter at the till."
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus={!voucher.id}
        />
        <PercentOrAmountFields typeName="type" amountType="amount" valueName="value" label="Discount" />
        <SwitchField
          name="isPromotion"
          label="Promotion"
          hint="The till offers it whenever it applies, with no code to type."
        />
      </Card>
      <Card title="Limits">
        <Grid>
          <Field name="startsAt" label="First day" hint="Leave this empty to start now." as={DateInput} isClearable />
          <Field name="endsAt" label="Last day" hint="Leave this empty for no end date." as={DateInput} isClearable />
          <Field name="maxUses" label="Usage limit" placeholder="No limit" as={NumberInput} suffix="uses" />
          <Field name="minSpend" label="Minimum spend" placeholder="None" as={AmountInput} />
        </Grid>
        {voucher.id ? (
          <SwitchField name="active" label="Switched on" hint="Turn this off to stop the code at once." />
        ) : null}
      </Card>
    </FormScreen>
  );
}
