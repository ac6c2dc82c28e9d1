import { useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import useAppNavigation from '../../hooks/useAppNavigation';
import useIsOffline from '../../hooks/useIsOffline';
import useSalon from '../../hooks/useSalon';
import useWriteBlockReason from '../../hooks/useWriteBlockReason';
import Notice from '../Notice';

/** Says why the controls that write are disabled. */
export default function WriteBlockBar() {
  const blockReason = useWriteBlockReason();
  const isOffline = useIsOffline();
  const route = useRoute();
  const { hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  if (!blockReason) return null;

  const canSubscribe = !isOffline && hasPermission('manageBusiness') && route.name !== 'Subscription';
  return (
    <Notice
      icon={isOffline ? 'cloud-offline' : 'lock-closed'}
      message={blockReason}
      action={canSubscribe && { label: 'Subscribe', onPress: () => openScreen('Subscription') }}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: SPACE.sm },
});
