import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import palette from '../constants/palette';
import useIsWide from '../hooks/useIsWide';
import RequestCountBadge from './RequestCountBadge';
import useMenu from './useMenu';

export default function TabBar({ state, navigation, insets }) {
  const isWide = useIsWide();
  const { tabs } = useMenu();
  if (isWide) return null;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, title, icon }) => {
        const isActive = state.routes[state.index].name === name;
        const color = isActive ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={color} isFilled={isActive} />
            <AppText variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </AppText>
            {name === 'Calendar' && <RequestCountBadge style={styles.badge} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: palette.cardEdge, backgroundColor: palette.card },
  tab: { flex: 1, height: 60, alignItems: 'center', justifyContent: 'center', gap: 3 },
  badge: { position: 'absolute', top: 2, left: '56%' },
});
