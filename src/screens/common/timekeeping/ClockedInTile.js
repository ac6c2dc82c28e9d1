import { buildOpenShiftsQuery } from '@bluebell/functions/domain/timekeeping/queries';
import StatTile from '../../../components/StatTile';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useLiveQuery from '../../../hooks/useLiveQuery';

export default function ClockedInTile() {
  const { openScreen } = useAppNavigation();
  const { data: openShifts } = useLiveQuery(buildOpenShiftsQuery());
  return (
    <StatTile
      icon="people"
      hue="green"
      label="Clocked in"
      value={openShifts?.length}
      onPress={() => openScreen('Timekeeping')}
    />
  );
}
