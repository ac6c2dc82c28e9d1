import { formatPhone } from '@bluebell/functions/domain/phone';
import { useState } from 'react';
import { pick, pickBy } from 'remeda';
import BusinessTypeField from '../../../components/business/BusinessTypeField';
import RegionFields from '../../../components/business/RegionFields';
import Card from '../../../components/Card';
import EmailInput from '../../../components/form/EmailInput';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import PhoneInput from '../../../components/form/PhoneInput';
import Grid from '../../../components/Grid';
import useSalon from '../../../hooks/useSalon';
import { askConfirmation } from '../../../store/feedback';
import useSettingsForm, { SAVE_SETTINGS_BUTTON } from './useSettingsForm';

function confirmRegionChange({ currency, timezone }) {
  const warnings = [
    currency && `Prices and pay rates are not converted to ${currency}, so check each one afterwards.`,
    timezone && 'Visits that are already booked will show at their time in the new zone, so check them afterwards.',
  ].filter(Boolean);
  if (warnings.length === 0) return true;
  return askConfirmation({ title: 'Change the region?', message: warnings.join('\n\n'), confirmLabel: 'Change it' });
}

export default function BusinessProfileScreen() {
  const { business } = useSalon();
  const [initialValues] = useState({
    ...pick(business, ['name', 'type', 'address', 'email', 'receiptFooter', 'country', 'currency', 'timezone']),
    phone: formatPhone(business.phone, business.country),
  });
  const form = useSettingsForm({
    initialValues,
    // Only changed fields are sent, so that a new country does not reinterpret the unchanged phone number.
    toInput: (values) => pickBy(values, (value, field) => value !== initialValues[field]),
    confirmSubmit: confirmRegionChange,
  });

  return (
    <FormScreen
      title="Business profile"
      subtitle="Shown on receipts and in e-mails"
      form={form}
      submit={SAVE_SETTINGS_BUTTON}
    >
      <Card>
        <Grid>
          <Field name="name" label="Business name" autoCapitalize="words" />
          <BusinessTypeField />
          <Field name="phone" label="Phone" as={PhoneInput} />
          <Field name="email" label="E-mail" hint="Customers’ replies go here." as={EmailInput} />
          <Field name="address" label="Address" autoCapitalize="words" autoComplete="street-address" multiline />
          <Field
            name="receiptFooter"
            label="Receipt footer"
            placeholder="A thank-you, your tax number or refund terms"
            multiline
          />
        </Grid>
      </Card>
      <Card title="Region">
        <RegionFields wideColumns={2} />
      </Card>
    </FormScreen>
  );
}
