import useCommandQuery from '../../../hooks/useCommandQuery';

/** A query for one member's payslip. */
export default function usePayslip({ staffId, month }) {
  const query = useCommandQuery('getPayroll', { staffId, month });
  return { ...query, data: query.data?.payslips[0] };
}
