import IconButton from '../../../components/IconButton';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { useStaff } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';
import { printDocument, sharePdf } from '../../../services/printing';
import { createPayslipDocument } from '../../../utils/documents/payslipDocument';

export default function PayslipPrintButtons({ payslip }) {
  const { business } = useSalon();
  const staff = useStaff();
  const createPrintable = () => createPayslipDocument({ business, name: staff.byId[payslip.staffId].name, payslip });
  const print = useAsyncAction(() => printDocument(createPrintable()));
  const share = useAsyncAction(() => sharePdf(createPrintable()));

  return (
    <>
      <IconButton icon="print" label="Print payslip" isBusy={print.isBusy} onPress={print.run} />
      <IconButton icon="share" label="Share as PDF" isBusy={share.isBusy} onPress={share.run} />
    </>
  );
}
