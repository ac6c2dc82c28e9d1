import QueryScreen from '../../../components/frame/QueryScreen';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { buildVoucherQuery } from '../../../services/queries/catalog';
import VoucherForm from './VoucherForm';

export default function VoucherFormScreen({ id }) {
  const voucherQuery = useLiveQuery(id && buildVoucherQuery(id));
  if (!id) return <VoucherForm />;
  return (
    <QueryScreen title="Edit voucher" isNarrow query={voucherQuery}>
      {(voucher) => <VoucherForm voucher={voucher} />}
    </QueryScreen>
  );
}
