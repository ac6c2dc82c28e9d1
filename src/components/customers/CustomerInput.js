import useCustomerDirectory from '../../hooks/useCustomerDirectory';
import useDisclosure from '../../hooks/useDisclosure';
import InputButton from '../form/InputButton';
import CustomerPickerSheet from './CustomerPickerSheet';

/** `value` is a customer's id. */
export default function CustomerInput({ value, onChange, canAdd = true, ...buttonProps }) {
  const { getName } = useCustomerDirectory();
  const sheet = useDisclosure();
  return (
    <>
      <InputButton
        text={value && getName(value)}
        placeholder={canAdd ? 'Search or add' : 'Search'}
        icon="search"
        onPress={sheet.open}
        {...buttonProps}
      />
      {sheet.isOpen && <CustomerPickerSheet canAdd={canAdd} onSelect={onChange} onClose={sheet.close} />}
    </>
  );
}
