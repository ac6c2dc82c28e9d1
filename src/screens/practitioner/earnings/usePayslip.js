import useCachedCommandQuery from '../../../hooks/useCachedCommandQuery';

/** A query for one member's payslip. */
export default function usePayslip({ staffId, month }) {
  const query = useCachedCommandQuery('getPayroll', { staffId, month });
  return { ...query, data: query.data?.payslips[0] };
}
