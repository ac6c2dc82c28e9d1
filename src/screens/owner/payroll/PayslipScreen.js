import QueryScreen from '../../../components/frame/QueryScreen';
import Skeleton from '../../../components/Skeleton';
import usePayslip from '../../practitioner/earnings/usePayslip';
import PayslipDetail from './PayslipDetail';

export default function PayslipScreen({ staffId, month }) {
  const payslipQuery = usePayslip({ staffId, month });
  return (
    <QueryScreen
      title="Payslip"
      isNarrow
      query={payslipQuery}
      skeleton={<Skeleton blockHeights={[112, 70]} rowCount={2} />}
    >
      {(payslip) => <PayslipDetail payslip={payslip} onChanged={payslipQuery.retry} />}
    </QueryScreen>
  );
}
