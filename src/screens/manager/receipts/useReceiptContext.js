import { useStaff } from '../../../hooks/useCatalog';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useSalon from '../../../hooks/useSalon';

/** What the domain's receipt builders need besides their record. */
export default function useReceiptContext(customerId) {
  const { business } = useSalon();
  const { getName } = useCustomerDirectory();
  const staff = useStaff();
  return { business, customerName: customerId && getName(customerId), staffById: staff.byId };
}
