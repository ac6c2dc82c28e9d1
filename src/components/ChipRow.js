import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../constants/layout';
import useIsWide from '../hooks/useIsWide';
import Row from './Row';

/**
 * Chips that wrap. With `isScrollable` they scroll sideways on a phone instead, but never on the desk, where a mouse
 * could not reach them. `isFullBleed` lets them scroll through the page's gutters.
 */
export default function ChipRow({ isScrollable = false, isFullBleed = false, scrollViewRef, ...rowProps }) {
  const isWide = useIsWide();
  if (isWide || !isScrollable) return <Row wrap {...rowProps} />;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, isFullBleed && styles.fullBleed]}
    >
      <Row style={isFullBleed && styles.gutters} {...rowProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  fullBleed: { marginHorizontal: -SPACE.lg },
  gutters: { paddingHorizontal: SPACE.lg },
});
