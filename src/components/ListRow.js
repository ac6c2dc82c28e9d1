import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import AppText from './AppText';
import Avatar from './Avatar';
import Badge from './Badge';
import Icon from './Icon';
import IconBadge from './IconBadge';
import Row from './Row';
import Stack from './Stack';
import Touchable from './Touchable';

const MAX_SHORT_TEXT_LENGTH = 100;
const MAX_SHORT_TEXT_LENGTH_BESIDE_LARGE_AMOUNT = 45;
const LARGE_AMOUNT_DIGIT_COUNT = 9;

function isLongText(text, value) {
  const isLargeAmount = String(value).replace(/\D/g, '').length >= LARGE_AMOUNT_DIGIT_COUNT;
  return text.length > (isLargeAmount ? MAX_SHORT_TEXT_LENGTH_BESIDE_LARGE_AMOUNT : MAX_SHORT_TEXT_LENGTH);
}

/**
 * Initials (`avatarName`) or a tinted `icon`, a title and a caption, then a `value`, a `badge` or a chevron.
 * `trailing` sits outside the tappable area, so it may hold buttons of its own.
 */
export default function ListRow({
  avatarName,
  icon,
  hue,
  title,
  maxTitleLines = 2,
  caption,
  value,
  valueColor,
  valueCaption,
  badge,
  trailing,
  onPress,
  ...touchableProps
}) {
  const hasSummary = Boolean(value || badge);
  const content = (
    <>
      {avatarName ? <Avatar name={avatarName} hue={hue} /> : null}
      {icon ? <IconBadge icon={icon} hue={hue} /> : null}
      <View style={styles.texts}>
        <Stack gap={1} style={[styles.titles, isLongText(`${title}${caption ?? ''}`, value) && styles.longTitles]}>
          <AppText variant="rowTitle" numberOfLines={maxTitleLines}>
            {title}
          </AppText>
          {caption ? (
            <AppText variant="caption" color="secondary">
              {caption}
            </AppText>
          ) : null}
        </Stack>
        {hasSummary && (
          <Stack gap={2} align="flex-end">
            {value ? (
              <AppText variant="rowTitle" color={valueColor}>
                {value}
              </AppText>
            ) : null}
            {valueCaption ? (
              <AppText variant="caption" color="secondary">
                {valueCaption}
              </AppText>
            ) : null}
            {badge ? <Badge label={badge.label} hue={badge.hue} /> : null}
          </Stack>
        )}
      </View>
      {onPress && !hasSummary && trailing === undefined ? (
        <Icon name="chevron-forward" size={18} color="muted" />
      ) : null}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 10 },
  // A summary that would squeeze the title moves below it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.md,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  longTitles: { flexBasis: 200 },
});
