import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../../constants/layout';
import palette from '../../constants/palette';
import useIsScreenVisible from '../../hooks/useIsScreenVisible';
import useIsWide from '../../hooks/useIsWide';
import { captureFocus } from '../../services/keyboardFocus';
import AppText from '../AppText';
import GestureRoot from '../frame/GestureRoot';
import IconButton from '../IconButton';
import Row from '../Row';
import { SCROLL_REGION_PROPS } from '../scrollRegion';
import Stack from '../Stack';
import FeedbackHost from './FeedbackHost';
import SheetShownContext from './SheetShownContext';
import SlideIn from './SlideIn';

/**
 * A bottom sheet on a phone and a centred card on the desk. Render it only while it is open.
 * With `isScrollable={false}` it has a fixed height, for a child that is itself a list.
 */
export default function Sheet({ title, subtitle, onClose, footer, isScrollable = true, children }) {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const isScreenVisible = useIsScreenVisible();
  const [isShown, setIsShown] = useState(false);
  // Captured during the first render, because Modal looks for the opener only after `autoFocus` has moved the focus.
  const [restoreFocus] = useState(captureFocus);
  useEffect(() => restoreFocus, [restoreFocus]);

  const panelStyle = [
    styles.panel,
    isWide && styles.widePanel,
    !isScrollable && styles.tallPanel,
    { paddingBottom: insets.bottom },
  ];

  return (
    <Modal
      visible={isScreenVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <GestureRoot style={[styles.scrim, { paddingTop: insets.top + SPACE.xl }]}>
        <KeyboardAvoidingView behavior="padding" style={[styles.anchor, isWide && styles.wideAnchor]}>
          <SlideIn style={panelStyle}>
            <Row style={styles.header}>
              <Stack gap={2} fill>
                <AppText variant="section" role="heading" aria-level={2}>
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText variant="caption" color="secondary">
                    {subtitle}
                  </AppText>
                ) : null}
              </Stack>
              <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
            </Row>
            <SheetShownContext value={isShown}>
              {isScrollable ? (
                <ScrollView {...SCROLL_REGION_PROPS} contentContainerStyle={styles.body}>
                  {children}
                </ScrollView>
              ) : (
                <View style={[styles.body, styles.listBody]}>{children}</View>
              )}
            </SheetShownContext>
            {footer ? (
              <Stack gap={SPACE.sm} style={styles.footer}>
                {footer}
              </Stack>
            ) : null}
          </SlideIn>
          {/* Any tabIndex, even -1, would let the focus trap stop on this hidden backdrop. */}
          <Pressable aria-hidden tabIndex={null} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
        </KeyboardAvoidingView>
        <FeedbackHost />
      </GestureRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  anchor: { flex: 1, justifyContent: 'flex-end' },
  wideAnchor: { alignItems: 'center', justifyContent: 'center' },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  widePanel: { width: 520, marginBottom: SPACE.xl, borderRadius: RADIUS.sheet },
  tallPanel: { height: 640 },
  header: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm, paddingLeft: 20, paddingRight: SPACE.md },
  body: { gap: 14, paddingHorizontal: 20, paddingTop: SPACE.xs, paddingBottom: 20 },
  listBody: { flex: 1, paddingBottom: SPACE.sm },
  footer: { paddingHorizontal: 20, paddingTop: SPACE.xs, paddingBottom: 20 },
});
