import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, MAX_NARROW_CONTENT_WIDTH, SPACE } from '../../constants/layout';
import palette, { IS_DARK } from '../../constants/palette';
import useIsScreenVisible from '../../hooks/useIsScreenVisible';
import useIsWide from '../../hooks/useIsWide';
import { focusScreen } from '../../services/keyboardFocus';
import Button from '../Button';
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from '../FloatingButton';
import { SCROLL_REGION_PROPS } from '../scrollRegion';
import Stack from '../Stack';
import BandHeader from './BandHeader';
import StackHeader from './StackHeader';
import WriteBlockBar from './WriteBlockBar';

/**
 * The frame of every screen: header, safe area, keyboard, and the offline or read-only bar.
 * - `isTab` gives the blue band, with `headerContent` under its title; otherwise there is a back button.
 * - `actions` go at the header's right. `addAction` (`{ label, onPress }`) floats on a phone, and joins them on the desk.
 * - `footer` stays in reach above the keyboard. `isNarrow` limits the width of a form or a single record.
 */
export default function Screen({
  title,
  subtitle,
  isTab = false,
  actions,
  addAction,
  headerContent,
  footer,
  isScrollable = true,
  isNarrow = false,
  children,
}) {
  const isWide = useIsWide();
  const isVisible = useIsScreenVisible();
  const insets = useSafeAreaInsets();

  const headerRef = useRef(null);
  useEffect(() => {
    if (isVisible) focusScreen(headerRef.current);
  }, [isVisible]);

  const columnStyle = [styles.column, isWide && styles.wideColumn, isNarrow && styles.narrowColumn];
  const isBandFullBleed = isTab && !isWide;
  const hasFloatingButton = Boolean(addAction) && !isWide;
  const Header = isTab ? BandHeader : StackHeader;
  const headerActions = (
    <>
      {actions}
      {addAction && isWide ? (
        <Button icon="add" variant={isTab ? 'onBrand' : 'primary'} isCompact isWrite {...addAction} />
      ) : null}
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isVisible && <StatusBar style={isBandFullBleed || IS_DARK ? 'light' : 'dark'} />}
      <View
        ref={headerRef}
        style={!isBandFullBleed && [columnStyle, { paddingTop: insets.top + (isWide ? 20 : SPACE.md) }]}
      >
        <Header title={title} subtitle={subtitle} actions={headerActions}>
          {headerContent}
        </Header>
      </View>
      <View style={columnStyle}>
        <WriteBlockBar />
      </View>
      <View style={styles.body}>
        {isScrollable ? (
          <ScrollView {...SCROLL_REGION_PROPS}>
            <Stack
              style={[columnStyle, styles.content, styles.scrolled, hasFloatingButton && styles.aboveFloatingButton]}
            >
              {children}
            </Stack>
          </ScrollView>
        ) : (
          <Stack fill style={[columnStyle, styles.content]}>
            {children}
          </Stack>
        )}
        {hasFloatingButton && <FloatingButton isWrite {...addAction} />}
      </View>
      {footer ? (
        <Stack gap={SPACE.sm} style={[columnStyle, styles.footer]}>
          {footer}
        </Stack>
      ) : null}
      {!isBandFullBleed && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACE.lg },
  wideColumn: { paddingHorizontal: SPACE.xl },
  narrowColumn: { maxWidth: MAX_NARROW_CONTENT_WIDTH },
  body: { flex: 1 },
  content: { paddingTop: SPACE.md },
  scrolled: { paddingBottom: SPACE.xl },
  aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  footer: { paddingTop: SPACE.sm, paddingBottom: SPACE.md },
});
