import { SYSTEM_CATEGORIES } from '@bluebell/functions/domain/cashBook/categories';
import { ACCOUNT_LABELS } from '../../../constants/moneyLabels';
import { useStaff } from '../../../hooks/useCatalog';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';

function getCounterparty({ account, category, counterparty, transfer }) {
  if (!transfer || category === SYSTEM_CATEGORIES.fee) return counterparty ?? '';
  return ACCOUNT_LABELS[account === transfer.fromAccount ? transfer.toAccount : transfer.fromAccount];
}

/** Names the people behind an entry or closing, which store only their ids. */
export default function useEntryNames() {
  const directory = useCustomerDirectory();
  const staff = useStaff();
  return {
    getPartyName: (entry) => (entry.customerId ? directory.getName(entry.customerId) : getCounterparty(entry)),
    getAuthorName: ({ byStaffId }) => staff.byId[byStaffId]?.name ?? '',
  };
}
