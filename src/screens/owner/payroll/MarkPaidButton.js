import { getMonth } from '@bluebell/functions/domain/time/days';
import Button from '../../../components/Button';
import useDisclosure from '../../../hooks/useDisclosure';
import useSalon from '../../../hooks/useSalon';
import MarkPaidSheet from './MarkPaidSheet';

export default function MarkPaidButton({ payslip, onChanged, ...buttonProps }) {
  const { today } = useSalon();
  const sheet = useDisclosure();
  if (payslip.month > getMonth(today)) return null;

  return (
    <>
      <Button
        label={payslip.payable < 0 ? 'Carry forward' : 'Mark paid'}
        isWrite
        onPress={sheet.open}
        {...buttonProps}
      />
      {sheet.isOpen && <MarkPaidSheet payslip={payslip} onChanged={onChanged} onClose={sheet.close} />}
    </>
  );
}
