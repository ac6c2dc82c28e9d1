import Button from '../../../components/Button';
import useAsyncAction from '../../../hooks/useAsyncAction';
import usePreference from '../../../hooks/usePreference';
import useSalon from '../../../hooks/useSalon';
import { printDocument } from '../../../services/printing';
import { createCashSlipDocument } from '../../../utils/documents/cashSlipDocument';

/** Prints `slip`, the content that `createCashSlipDocument` takes, on the user's receipt paper. */
export default function PrintSlipButton({ label, slip }) {
  const { business } = useSalon();
  const [paper] = usePreference('receiptPaper', 'a4');
  const printSlip = useAsyncAction(() => printDocument(createCashSlipDocument({ ...slip, business, paper })));
  return <Button label={label} icon="print" variant="secondary" isBusy={printSlip.isBusy} onPress={printSlip.run} />;
}
