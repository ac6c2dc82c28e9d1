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
    <Row wrap gap={0} align={isTotal ? 'center' : 'flex-start'} justify="flex-end">
      <Stack gap={1} style={styles.labels}>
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
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: 88, paddingRight: SPACE.md },
  value: { maxWidth: '100%' },
  plainValue: { lineHeight: typography.body.lineHeight },
  link: { minHeight: TOUCH_TARGET },
});
