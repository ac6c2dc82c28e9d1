import { ActivityIndicator } from 'react-native';
import { capitalize } from 'remeda';
import ListRow from '../../components/ListRow';
import BUSINESS_TYPES from '../../constants/businessTypes';
import palette from '../../constants/palette';
import useAsyncAction from '../../hooks/useAsyncAction';
import useSalon from '../../hooks/useSalon';
import { openBusiness } from '../../services/account';
import useConfirmLeave from './useConfirmLeave';

export default function BusinessRow({ summary: { businessId, name, type, role } }) {
  const { business: currentBusiness } = useSalon();
  const confirmLeave = useConfirmLeave();
  const opening = useAsyncAction(async () => {
    if (await confirmLeave()) await openBusiness(businessId);
  });
  const { icon, hue } = BUSINESS_TYPES[type];
  const rowProps = { icon, hue, title: name, caption: capitalize(role) };

  if (businessId === currentBusiness?.id) return <ListRow {...rowProps} badge={{ label: 'Current', hue: 'green' }} />;
  return (
    <ListRow
      {...rowProps}
      disabled={opening.isBusy}
      trailing={opening.isBusy ? <ActivityIndicator aria-label="Opening" color={palette.accent} /> : undefined}
      onPress={opening.run}
    />
  );
}
