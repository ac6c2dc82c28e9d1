import { formatMonth } from '@bluebell/functions/domain/time/timeText';
import { useState } from 'react';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/ChipGroup';
import Labeled from '../../../components/form/Labeled';
import Sheet from '../../../components/overlay/Sheet';
import { useStaff } from '../../../hooks/useCatalog';
import useCommand from '../../../hooks/useCommand';
import useSalon from '../../../hooks/useSalon';
import PartMonthNotice from './PartMonthNotice';
import { PAYOUT_ACCOUNT_OPTIONS } from './payoutAccounts';
import PreviousMonthNotice from './PreviousMonthNotice';

export default function MarkPaidSheet({ payslip, onChanged, onClose }) {
  const { formatMoney } = useSalon();
  const staff = useStaff();
  const [account, setAccount] = useState('bank');
  const { staffId, month, payable } = payslip;
  const isCarriedForward = payable < 0;
  const payPayroll = useCommand('payPayroll', { successMessage: isCarriedForward ? 'Carried forward' : 'Marked paid' });

  async function confirmPayment() {
    if (await payPayroll.run({ staffId, month, account, expectedPayable: payable })) onClose();
    // Also after a refusal, which usually means that the figures on screen are stale.
    onChanged();
  }

  const confirmLabel = isCarriedForward ? `Carry ${formatMoney(payable)} forward` : `Pay ${formatMoney(payable)}`;
  return (
    <Sheet
      title={staff.byId[staffId].name}
      subtitle={`Pay for ${formatMonth(month)}`}
      onClose={onClose}
      footer={<Button label={confirmLabel} isWrite isBusy={payPayroll.isBusy} onPress={confirmPayment} />}
    >
      <PreviousMonthNotice payslip={payslip} />
      <PartMonthNotice payslip={payslip} onChanged={onChanged} />
      {!isCarriedForward && (
        <Labeled label="Pay from" hint="The cash book shows the entry without the name.">
          <ChipGroup label="Pay from" options={PAYOUT_ACCOUNT_OPTIONS} value={account} onChange={setAccount} />
        </Labeled>
      )}
      <AppText color="secondary">This freezes the payslip. Anything that arrives later goes on the next one.</AppText>
    </Sheet>
  );
}
