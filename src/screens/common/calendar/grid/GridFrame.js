import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { ScrollView as GestureScrollView } from 'react-native-gesture-handler';
import { CARD_SURFACE } from '../../../../components/Card';
import { SPACE } from '../../../../constants/layout';
import palette from '../../../../constants/palette';
import { AXIS_WIDTH, COLUMN_HEADER_HEIGHT } from './geometry';
import GridGestures from './GridGestures';

/**
 * The card of a calendar grid: `headers` follow its horizontal scroll, and `axis` its vertical one.
 * `layout` is `{ width, height, hitTest(point), getDropTarget({ block, origin, point }) }` of `children`.
 */
export default function GridFrame({ viewport, layout, axis, headers, children, ...gestureOptions }) {
  const { horizontalRef, verticalRef, scrollY, handleLayout, handleHorizontalScroll, handleVerticalScroll } = viewport;
  const translateY = useMemo(() => Animated.multiply(scrollY, -1), [scrollY]);

  return (
    <View style={styles.card}>
      <View style={styles.axis}>
        <Animated.View style={{ height: layout.height, transform: [{ translateY }] }}>{axis}</Animated.View>
      </View>
      <GestureScrollView
        ref={horizontalRef}
        horizontal
        bounces={false}
        scrollEventThrottle={16}
        onLayout={handleLayout}
        onScroll={handleHorizontalScroll}
        style={styles.fill}
      >
        <View style={{ width: layout.width }}>
          <View style={styles.headers}>{headers}</View>
          <Animated.ScrollView
            ref={verticalRef}
            showsVerticalScrollIndicator={false}
            scrollEventThrottle={1}
            onScroll={handleVerticalScroll}
            style={styles.fill}
          >
            <GridGestures layout={layout} viewport={viewport} {...gestureOptions}>
              {children}
            </GridGestures>
          </Animated.ScrollView>
        </View>
      </GestureScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_SURFACE, flex: 1, flexDirection: 'row', marginBottom: SPACE.sm, overflow: 'hidden' },
  fill: { flex: 1 },
  axis: {
    width: AXIS_WIDTH,
    marginTop: COLUMN_HEADER_HEIGHT - 1,
    borderTopWidth: 1,
    borderTopColor: palette.cardEdge,
    overflow: 'hidden',
  },
  headers: {
    height: COLUMN_HEADER_HEIGHT,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: palette.cardEdge,
  },
});
