import { formatMonth } from '@bluebell/functions/domain/time/timeText';
import { pick } from 'remeda';
import ListCard from '../../../../components/ListCard';
import ListRow from '../../../../components/ListRow';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import { useStaff } from '../../../../hooks/useCatalog';
import useLiveQuery from '../../../../hooks/useLiveQuery';
import useSalon from '../../../../hooks/useSalon';
import { buildPayRecordQuery } from '../../../../services/queries/cashBook';
import { getSourceRoute } from '../../../../utils/sourceRoutes';

function getEntryRoute(id) {
  return id && { name: 'CashEntry', params: { id } };
}

/** Links to whatever made `entry`, and to the other entries of its correction. */
export default function LinkedRecords({ entry, reversal }) {
  const { hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const staff = useStaff();
  const payRecord = useLiveQuery(hasPermission('managePayroll') && buildPayRecordQuery(entry)).data?.[0];
  const sourceTitle = entry.refKind === 'dayClosing' ? 'Day closing' : entry.refLabel;

  const links = [
    { icon: 'document-text', title: sourceTitle, caption: 'Where this entry came from', route: getSourceRoute(entry) },
    payRecord && {
      icon: 'person',
      title: staff.byId[payRecord.staffId]?.name,
      caption: `Payslip for ${formatMonth(payRecord.month)}. Only you can see this.`,
      route: { name: 'Payslip', params: pick(payRecord, ['staffId', 'month']) },
    },
    { icon: 'flag', title: 'Opening balances', route: entry.event === 'opening' && { name: 'OpeningBalances' } },
    { icon: 'time', title: 'The original entry', route: getEntryRoute(entry.reversesId ?? entry.replacesId) },
    { icon: 'arrow-undo', title: 'The reversal', route: getEntryRoute(reversal?.id) },
    { icon: 'checkmark-circle', title: 'The right entry', route: getEntryRoute((reversal ?? entry).replacementId) },
  ].filter((link) => link?.route);
  if (links.length === 0) return null;

  return (
    <ListCard>
      {links.map(({ route, ...rowProps }) => (
        <ListRow key={rowProps.icon} onPress={() => openScreen(route.name, route.params)} {...rowProps} />
      ))}
    </ListCard>
  );
}
