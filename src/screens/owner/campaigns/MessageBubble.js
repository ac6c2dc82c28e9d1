import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Stack from '../../../components/Stack';
import { RADIUS, SPACE } from '../../../constants/layout';
import palette from '../../../constants/palette';

/** A message as its reader sees it. An SMS has no `subject`. */
export default function MessageBubble({ subject, content, footer }) {
  return (
    <Stack gap={SPACE.sm} style={styles.bubble}>
      {subject ? <AppText variant="rowTitle">{subject}</AppText> : null}
      <AppText selectable>{content}</AppText>
      {footer ? (
        <AppText variant="caption" color="secondary">
          {footer}
        </AppText>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: {
    padding: SPACE.lg,
    borderRadius: RADIUS.button,
    borderBottomLeftRadius: SPACE.xs,
    backgroundColor: palette.hues.blue.tint,
  },
});
