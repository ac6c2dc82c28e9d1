import Card from '../../../components/Card';
import ChipGroup from '../../../components/ChipGroup';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import PercentInput from '../../../components/form/PercentInput';
import SwitchField from '../../../components/form/SwitchField';
import Grid from '../../../components/Grid';
import useSalon from '../../../hooks/useSalon';
import useSettingsForm, { SAVE_SETTINGS_BUTTON } from './useSettingsForm';

const BLANK_TAX = { serviceRate: null, productRate: null, isIncluded: true };
const INCLUSION_OPTIONS = [
  { value: true, label: 'Include tax' },
  { value: false, label: 'Exclude tax' },
];

export default function TaxAndTipsScreen() {
  const { business } = useSalon();
  const form = useSettingsForm({
    initialValues: { hasTax: business.tax !== null, tax: business.tax ?? BLANK_TAX, acceptsTips: business.acceptsTips },
    toInput: ({ hasTax, tax, acceptsTips }) => ({ tax: hasTax ? tax : null, acceptsTips }),
  });
  const inclusionHint = form.values.tax.isIncluded
    ? 'Customers pay the listed price, and the receipt shows the tax within it.'
    : 'The till adds the tax on top of the listed price.';

  return (
    <FormScreen
      title="Tax and tips"
      subtitle="Changes apply from the next sale"
      form={form}
      submit={SAVE_SETTINGS_BUTTON}
    >
      <Card title="Tax">
        <SwitchField name="hasTax" label="Charge tax" hint="Worked out on each line, after any discount." />
        {form.values.hasTax && (
          <>
            <Grid columns={2}>
              <Field name="tax.serviceRate" label="Rate on services" hint="Also for course cards." as={PercentInput} />
              <Field name="tax.productRate" label="Rate on products" as={PercentInput} />
            </Grid>
            <Field
              name="tax.isIncluded"
              label="Your prices"
              hint={inclusionHint}
              as={ChipGroup}
              options={INCLUSION_OPTIONS}
            />
          </>
        )}
      </Card>
      <Card title="Tips">
        <SwitchField
          name="acceptsTips"
          label="Take tips at the till"
          hint="Tips go to the staff who did the work, and are paid out with payroll."
        />
      </Card>
    </FormScreen>
  );
}
