import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../constants/layout';
import palette from '../constants/palette';
import AppText from './AppText';
import Row from './Row';

export default function Badge({ label, hue = 'blue' }) {
  return (
    <Row style={[styles.badge, { backgroundColor: palette.hues[hue].tint }]}>
      <AppText variant="badge" color={hue} numberOfLines={1}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: SPACE.xs, borderRadius: RADIUS.pill },
});
