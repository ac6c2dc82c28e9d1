import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '../constants/layout';
import palette from '../constants/palette';
import { HAS_ONLY_MOUSE } from '../services/pointer';
import RequestCountBadge from './RequestCountBadge';

// Fits an owner's whole menu in a window 800 high.
const MOUSE_ITEM_HEIGHT = 33;

function SidebarItem({ name, title, icon, isActive, onOpen }) {
  const color = isActive ? 'accent' : 'muted';
  return (
    <Touchable
      aria-current={isActive ? 'page' : undefined}
      onPress={() => onOpen(name)}
      style={[styles.item, isActive && styles.activeItem]}
    >
      <Icon name={icon} color={color} isFilled={isActive} />
      <AppText variant="rowTitle" color={color} style={[styles.title, !isActive && styles.inactiveTitle]}>
        {title}
      </AppText>
      {name === 'Calendar' && <RequestCountBadge />}
    </Touchable>
  );
}

export default memo(SidebarItem);

const styles = StyleSheet.create({
  item: {
    minHeight: HAS_ONLY_MOUSE ? MOUSE_ITEM_HEIGHT : TOUCH_TARGET,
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
