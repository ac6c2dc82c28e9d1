import Field from '../../../components/form/Field';
import InputButton from '../../../components/form/InputButton';
import useDisclosure from '../../../hooks/useDisclosure';
import VoucherSheet from './VoucherSheet';

function VoucherInput({ value, code, onChange, ...buttonProps }) {
  const sheet = useDisclosure();
  return (
    <>
      <InputButton text={code} onPress={sheet.open} onClear={() => onChange(null)} {...buttonProps} />
      {sheet.isOpen && <VoucherSheet selectedId={value} onSelect={onChange} onClose={sheet.close} />}
    </>
  );
}

/** `code` is that of the selected voucher. The list of vouchers is read only when it is opened. */
export default function VoucherField({ code }) {
  return (
    <Field
      name="voucherId"
      label="Voucher"
      placeholder="None"
      hint="The results count how often it is used."
      as={VoucherInput}
      code={code}
    />
  );
}
