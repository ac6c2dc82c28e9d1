import { ROLES } from '@bluebell/functions/domain/permissions';
import { formatPhone } from '@bluebell/functions/domain/phone';
import { STAFF_DEFAULTS } from '@bluebell/functions/domain/staff/defaults';
import { DEFAULT_COMMISSION_RATES, getRateInMonth } from '@bluebell/functions/domain/staff/payRates';
import { saveStaffSchema } from '@bluebell/functions/domain/staff/schemas';
import { PROFILE_FIELDS } from '@bluebell/functions/domain/staff/staffRecord';
import { getMonth } from '@bluebell/functions/domain/time/days';
import { capitalize, omit, pick } from 'remeda';
import Card from '../../../components/Card';
import ChipGroup from '../../../components/ChipGroup';
import DateInput from '../../../components/form/DateInput';
import EmailInput from '../../../components/form/EmailInput';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import PhoneInput from '../../../components/form/PhoneInput';
import SwitchField from '../../../components/form/SwitchField';
import Grid from '../../../components/Grid';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCommandForm from '../../../hooks/useCommandForm';
import useSalon from '../../../hooks/useSalon';
import { showToast } from '../../../store/feedback';
import PayFields from './PayFields';
import { showInvitationToast } from './staffText';

const NEW_MEMBER = { ...STAFF_DEFAULTS, name: '' };
const RATE_FIELDS = ['payBasis', 'baseRate', 'rateFrom'];
const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: capitalize(role) }));
const ROLE_HINTS = {
  owner: 'Can do everything, including staff, payroll and the subscription.',
  manager: 'Runs the calendar, till, stock, cash book and reports. Sees only their own pay.',
  practitioner: 'Sees their own calendar, shifts and pay.',
};

/** Sends the rate only if it was edited, because a sent rate replaces any raise planned for a later month. */
function toStaffInput(values, initialValues) {
  const isRateEdited = RATE_FIELDS.some((field) => values[field] !== initialValues[field]);
  return isRateEdited ? { ...values, baseRate: values.baseRate ?? 0 } : omit(values, RATE_FIELDS);
}

export default function StaffForm({ member = NEW_MEMBER, payRates = null }) {
  const { business, today } = useSalon();
  const { goBack } = useAppNavigation();
  const { payBasis, baseRate } = getRateInMonth(payRates, getMonth(today));
  const initialValues = {
    ...pick(member, ['id', ...PROFILE_FIELDS]),
    phone: formatPhone(member.phone, business.country),
    payBasis,
    baseRate: baseRate || null,
    rateFrom: getMonth(today),
    commissionRates: payRates?.commissionRates ?? DEFAULT_COMMISSION_RATES,
  };

  const form = useCommandForm({
    command: 'saveStaff',
    schema: saveStaffSchema,
    initialValues,
    toInput: (values) => toStaffInput(values, initialValues),
    onSaved(result, input) {
      if ('isInvitationSent' in result) showInvitationToast(result, input.email);
      else showToast('Staff member saved');
      goBack();
    },
  });

  const emailHint = member.userId
    ? 'For contact only. They keep signing in with the address that they joined with.'
    : 'We send an invitation to sign in. Without an address they can still be booked and paid.';
  return (
    <FormScreen
      title={member.id ? 'Edit staff member' : 'New staff member'}
      subtitle={member.id ? member.name : 'Only the name is needed'}
      form={form}
      submit={{ label: 'Save staff member' }}
    >
      <Card>
        <Grid>
          <Field name="name" label="Name" autoCapitalize="words" autoFocus={!member.id} />
          <Field name="phone" label="Phone" as={PhoneInput} />
          <Field name="email" label="E-mail" hint={emailHint} as={EmailInput} />
          <Field name="startDay" label="First day" as={DateInput} isClearable />
        </Grid>
        <Field name="role" label="Role" hint={ROLE_HINTS[form.values.role]} as={ChipGroup} options={ROLE_OPTIONS} />
        <SwitchField name="takesBookings" label="Takes bookings" hint="Has a column in the calendar" />
        <SwitchField
          name="isDoctor"
          label="Doctor"
          hint="Opens charts, and performs clinical services with a valid licence"
        />
      </Card>
      <PayFields payBasis={form.values.payBasis} />
    </FormScreen>
  );
}
