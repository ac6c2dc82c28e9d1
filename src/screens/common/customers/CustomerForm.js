import { CUSTOMER_DEFAULTS } from '@bluebell/functions/domain/customers/customerRecord';
import { formatPhone } from '@bluebell/functions/domain/phone';
import { pick } from 'remeda';
import Card from '../../../components/Card';
import ChipGroup from '../../../components/ChipGroup';
import MarketingConsentField from '../../../components/customers/MarketingConsentField';
import EmailInput from '../../../components/form/EmailInput';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import PhoneInput from '../../../components/form/PhoneInput';
import Grid from '../../../components/Grid';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCustomerForm from '../../../hooks/useCustomerForm';
import useSalon from '../../../hooks/useSalon';
import BirthdayInput from './BirthdayInput';
import DeleteCustomerButton from './DeleteCustomerButton';

const NEW_CUSTOMER = { ...CUSTOMER_DEFAULTS, name: '' };
const GENDER_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'other', label: 'Other' },
  { value: null, label: 'Not set' },
];

export default function CustomerForm({ customer = NEW_CUSTOMER }) {
  const { business } = useSalon();
  const { goBack, replaceScreen } = useAppNavigation();
  const form = useCustomerForm({
    initialValues: {
      ...pick(customer, ['id', 'name', 'email', 'birthday', 'gender', 'notes', 'marketingOptIn']),
      phone: formatPhone(customer.phone, business.country),
    },
    onSaved: ({ id }) => (customer.id ? goBack() : replaceScreen('Customer', { id })),
  });

  return (
    <FormScreen
      title={customer.id ? 'Edit customer' : 'New customer'}
      subtitle="Only the name is needed"
      form={form}
      submit={{ label: 'Save customer' }}
    >
      <Card>
        <Field name="name" label="Name" autoCapitalize="words" autoFocus={!customer.id} />
        <Grid>
          <Field name="phone" label="Phone" as={PhoneInput} />
          <Field name="email" label="E-mail" as={EmailInput} />
          <Field name="birthday" label="Birthday" hint="The year can stay empty." as={BirthdayInput} />
          <Field name="gender" label="Gender" as={ChipGroup} options={GENDER_OPTIONS} />
        </Grid>
        <Field name="notes" label="Notes" placeholder="Preferences, or anything the team should know" multiline />
        <MarketingConsentField />
      </Card>
      {customer.id ? <DeleteCustomerButton customer={customer} /> : null}
    </FormScreen>
  );
}
