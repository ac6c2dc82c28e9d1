import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import { RADIUS, SPACE } from '../../constants/layout';
import palette from '../../constants/palette';

const BLOCKS_BY_STAFF_NAME = {
  Mai: [
    { title: 'Massage', time: '9:00', hue: 'sky', marginTop: 0, height: 74 },
    { title: 'Hot stones', time: '10:30', hue: 'green', marginTop: 4, height: 56 },
  ],
  Jo: [
    { title: 'Facial', time: '9:30', hue: 'purple', marginTop: 28, height: 50 },
    { title: 'Gel nails', time: '10:30', hue: 'orange', marginTop: 0, height: 46 },
  ],
  Sam: [{ title: 'Colour', time: '9:15', hue: 'green', marginTop: 14, height: 96 }],
};

function renderBlock({ title, time, hue, ...layout }) {
  const { color, tint } = palette.hues[hue];
  return (
    <View key={title} style={[styles.block, layout, { backgroundColor: tint, borderLeftColor: color }]}>
      <AppText variant="label" color={hue} numberOfLines={1} allowFontScaling={false}>
        {title}
      </AppText>
      <AppText variant="caption" color={hue} allowFontScaling={false}>
        {time}
      </AppText>
    </View>
  );
}

export default function CalendarIllustration() {
  return (
    <Row align="flex-start" style={styles.card} aria-hidden>
      {Object.entries(BLOCKS_BY_STAFF_NAME).map(([staffName, blocks]) => (
        <Stack key={staffName} gap={SPACE.sm} fill>
          <Row>
            <Avatar name={staffName} size={28} />
            <AppText variant="label">{staffName}</AppText>
          </Row>
          {blocks.map(renderBlock)}
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, borderRadius: RADIUS.header, backgroundColor: palette.card },
  block: { paddingHorizontal: SPACE.sm, paddingTop: 6, borderRadius: SPACE.sm, borderLeftWidth: 3, overflow: 'hidden' },
});
