import { formatQuantity } from '@bluebell/functions/domain/quantity';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatRelativeDay } from '@bluebell/functions/domain/time/timeText';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useStaff } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';
import { getSourceRoute } from '../../../utils/sourceRoutes';
import { formatSignedQuantity } from './inventoryDisplay';

const DISPLAY_BY_REASON = {
  receive: { label: 'Received', icon: 'download', hue: 'green' },
  sale: { label: 'Sold', icon: 'cart', hue: 'blue' },
  consume: { label: 'Used in a service', icon: 'flower', hue: 'purple' },
  adjust: { label: 'Adjusted', icon: 'options', hue: 'orange' },
};

// A reversal keeps the `reason` of the move that it cancels, so its event is the better label.
const LABEL_BY_EVENT = {
  opening: 'Opening stock',
  import: 'Imported',
  import_undo: 'Import undone',
  void: 'Voided',
  refund: 'Returned',
  correction: 'Corrected',
};

export default function StockMoveRow({ move, unit }) {
  const { today } = useSalon();
  const { openScreen } = useAppNavigation();
  const staff = useStaff();
  const { label, icon, hue } = DISPLAY_BY_REASON[move.reason];
  const sourceRoute = getSourceRoute(move);

  return (
    <ListRow
      icon={icon}
      hue={hue}
      title={LABEL_BY_EVENT[move.event] ?? label}
      caption={joinCaption(
        formatRelativeDay(move.day, today),
        move.refKind !== 'appointment' && move.refLabel,
        move.note,
        staff.byId[move.byStaffId]?.name,
      )}
      value={formatSignedQuantity(move.qty, unit)}
      valueColor={move.qty > 0 ? 'success' : 'text'}
      valueCaption={`${formatQuantity(move.stockAfter, unit)} left`}
      onPress={sourceRoute ? () => openScreen(sourceRoute.name, sourceRoute.params) : undefined}
    />
  );
}
