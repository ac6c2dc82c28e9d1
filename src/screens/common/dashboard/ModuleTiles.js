import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Grid from '../../../components/Grid';
import IconBadge from '../../../components/IconBadge';
import Touchable from '../../../components/Touchable';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useMenu from '../../../navigation/useMenu';

export default function ModuleTiles() {
  const { openScreen } = useAppNavigation();
  const items = useMenu().sections.flatMap((section) => section.items);
  return (
    <Card title="Manage" gap={6}>
      <Grid columns={4} wideColumns={4} gap={0}>
        {items.map(({ name, title, icon, hue }) => (
          <Touchable key={name} onPress={() => openScreen(name)} style={styles.tile}>
            <IconBadge icon={icon} hue={hue} size={44} />
            <AppText variant="caption" align="center" style={styles.label}>
              {title}
            </AppText>
          </Touchable>
        ))}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 6, paddingVertical: 8 },
  label: { fontWeight: '700' },
});
