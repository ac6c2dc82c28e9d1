import Screen from '../../../components/frame/Screen';
import useBusinessList from '../../../hooks/useBusinessList';
import BusinessChooser from '../../auth/BusinessChooser';

export default function SwitchBusinessScreen() {
  const businessList = useBusinessList();
  return (
    <Screen title="Switch business" subtitle="Where you work, and who has invited you" isNarrow>
      <BusinessChooser query={businessList} />
    </Screen>
  );
}
