import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Touchable from '../../../components/Touchable';
import { SPACE, TOUCH_TARGET } from '../../../constants/layout';
import typography from '../../../constants/typography';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { getSourceRoute } from '../../../utils/sourceRoutes';

/** A row with a `source` opens that record. */
export default function ReceiptRow({ label, caption, code, value, isTotal, source }) {
  const { openScreen } = useAppNavigation();
  const route = source && getSourceRoute(source);

  const content = (
    <Row gap={SPACE.md} align={isTotal ? 'center' : 'flex-start'}>
      <Stack gap={1} fill>
        <AppText variant={isTotal ? 'rowTitle' : 'body'} color={route ? 'accent' : 'text'}>
          {label}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
        ) : null}
        {code ? (
          <AppText variant="rowTitle" selectable>
            Code {code}
          </AppText>
        ) : null}
      </Stack>
      <AppText
        variant={isTotal ? 'title' : 'strong'}
        color={isTotal ? 'accent' : 'text'}
        align="right"
        style={[styles.value, !isTotal && styles.plainValue]}
      >
        {value}
      </AppText>
    </Row>
  );
  if (!route) return content;

  return (
    <Touchable onPress={() => openScreen(route.name, route.params)} style={styles.link}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '70%' },
  plainValue: { lineHeight: typography.body.lineHeight },
  link: { minHeight: TOUCH_TARGET },
});
