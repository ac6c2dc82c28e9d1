import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '../constants/layout';
import palette from '../constants/palette';
import RequestCountBadge from './RequestCountBadge';

export default function SidebarItem({ item, isActive, onPress }) {
  const color = isActive ? 'accent' : 'muted';
  return (
    <Touchable
      aria-current={isActive ? 'page' : undefined}
      onPress={onPress}
      style={[styles.item, isActive && styles.activeItem]}
    >
      <Icon name={item.icon} color={color} isFilled={isActive} />
      <AppText variant="rowTitle" color={color} style={[styles.title, !isActive && styles.inactiveTitle]}>
        {item.title}
      </AppText>
      {item.name === 'Calendar' && <RequestCountBadge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  activeItem: { backgroundColor: palette.hues.blue.tint },
  title: { flex: 1 },
  inactiveTitle: { fontWeight: '500' },
});
