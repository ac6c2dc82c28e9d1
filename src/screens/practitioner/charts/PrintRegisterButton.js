import Button from '../../../components/Button';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useSalon from '../../../hooks/useSalon';
import { sendCommand } from '../../../services/callables';
import { printDocument } from '../../../services/printing';
import { createTreatmentRegisterDocument } from '../../../utils/documents/treatmentRegisterDocument';
import { usePractitioner } from '../profiles/usePractitioners';

/** Prints the member's whole treatment register for `range`, whichever pages are on screen. */
export default function PrintRegisterButton({ range }) {
  const { business, member } = useSalon();
  const directory = useCustomerDirectory();
  const { data: doctor } = usePractitioner(member.id);

  const printRegister = useAsyncAction(async () => {
    const { rows } = await sendCommand('getTreatmentRegister', range);
    await printDocument(
      createTreatmentRegisterDocument({ business, doctor, range, rows, getCustomerName: directory.getName }),
    );
  });

  return (
    <Button
      label="Print register"
      icon="print"
      disabled={!directory.data || !doctor}
      isBusy={printRegister.isBusy}
      onPress={printRegister.run}
    />
  );
}
