import { isPhoneSearch } from '@bluebell/functions/domain/customers/directory';
import useCustomerForm from '../../hooks/useCustomerForm';
import Field from '../form/Field';
import FormSheet from '../form/FormSheet';
import PhoneInput from '../form/PhoneInput';
import MarketingConsentField from './MarketingConsentField';

/** Starts from what was typed into the search, as the name or the phone. */
export default function QuickAddCustomerSheet({ searchText, onAdded, onClose }) {
  const isPhone = isPhoneSearch(searchText);
  const isFullName = !isPhone && searchText.trim().includes(' ');
  const form = useCustomerForm({
    initialValues: { name: isPhone ? '' : searchText, phone: isPhone ? searchText : '', marketingOptIn: false },
    onSaved: ({ id }) => onAdded(id),
  });
  return (
    <FormSheet title="New customer" form={form} submit={{ label: 'Add customer' }} onClose={onClose}>
      <Field name="name" label="Name" autoCapitalize="words" autoFocus={!isFullName} />
      <Field name="phone" label="Phone" as={PhoneInput} autoFocus={isFullName} onSubmitEditing={form.submitForm} />
      <MarketingConsentField />
    </FormSheet>
  );
}
