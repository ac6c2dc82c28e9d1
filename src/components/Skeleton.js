import { StyleSheet, View } from 'react-native';
import { range } from 'remeda';
import { RADIUS, SPACE } from '../constants/layout';
import palette from '../constants/palette';
import Card from './Card';
import Row from './Row';
import Stack from './Stack';

/** A screen's shape in grey: one block for each of `blockHeights`, then a card of `rowCount` rows. */
export default function Skeleton({ blockHeights = [], rowCount = 4 }) {
  return (
    <Stack role="progressbar" aria-label="Loading">
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
      {rowCount > 0 && (
        <Card gap={20}>
          {range(0, rowCount).map((index) => (
            <Row key={index} gap={SPACE.md}>
              <View style={styles.square} />
              <Stack gap={SPACE.sm} fill>
                <View style={[styles.block, styles.title]} />
                <View style={[styles.block, styles.caption]} />
              </Stack>
            </Row>
          ))}
        </Card>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.card, backgroundColor: palette.skeleton },
  square: { width: 40, height: 40, borderRadius: RADIUS.control, backgroundColor: palette.skeleton },
  title: { width: '55%', height: 12 },
  caption: { width: '35%', height: 10 },
});
