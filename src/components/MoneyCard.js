import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../constants/layout';
import palette from '../constants/palette';
import AppText from './AppText';
import CornerDisc from './CornerDisc';
import Stack from './Stack';
import Touchable from './Touchable';

// A longer amount would break between its digits on a small phone with large text.
const MAX_LARGE_VALUE_LENGTH = 11;

/** The large figure of a screen. `tone` is `navy` or `brand`; `children` go between the value and the caption. */
export default function MoneyCard({ label, value, valueVariant = 'money', caption, tone = 'navy', onPress, children }) {
  const mutedColor = tone === 'navy' ? 'onNavyMuted' : 'onBrand';
  const card = (
    <Stack gap={SPACE.xs} style={[styles.card, { backgroundColor: palette[tone] }]}>
      {tone === 'brand' && <CornerDisc />}
      <AppText variant="overline" color={mutedColor}>
        {label}
      </AppText>
      <AppText variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'title' : valueVariant} color="onBrand">
        {value}
      </AppText>
      {children}
      {caption ? <AppText color={mutedColor}>{caption}</AppText> : null}
    </Stack>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

const styles = StyleSheet.create({
  card: { padding: 18, borderRadius: RADIUS.moneyCard, overflow: 'hidden' },
});
