import { useRef } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { FLOATING_BUTTON_CLEARANCE } from '../../../../components/FloatingButton';
import { SPACE } from '../../../../constants/layout';
import useIsWide from '../../../../hooks/useIsWide';
import { createHorizontalPan } from '../swipe';
import DragPreview from './DragPreview';
import useBrowserGestureGuard from './useBrowserGestureGuard';
import useGridGestures from './useGridGestures';

const LONG_PRESS_DURATION_MS = 300;
const MIN_BROWSER_PAN_DISTANCE = 8;

function createGesture({ beginTouch, startDrag, startImmediatePan, updatePan, endPan }, viewport) {
  const longPressPan = Gesture.Pan().runOnJS(true).activateAfterLongPress(LONG_PRESS_DURATION_MS);
  // In a browser a pan does not block scrolling, so it may start in any direction, as a mouse drag needs.
  const immediatePan =
    Platform.OS === 'web' ? Gesture.Pan().runOnJS(true).minDistance(MIN_BROWSER_PAN_DISTANCE) : createHorizontalPan();
  return Gesture.Race(
    longPressPan.onBegin(beginTouch).onStart(startDrag).onUpdate(updatePan).onEnd(endPan),
    immediatePan
      .simultaneousWithExternalGesture(viewport.horizontalRef)
      .onStart(startImmediatePan)
      .onUpdate(updatePan)
      .onEnd(endPan),
  );
}

/** The grid's canvas. It drags appointments and swipes between periods without rendering `children` again. */
export default function GridGestures({ children, ...gestureOptions }) {
  const { width, height } = gestureOptions.layout;
  const bottomPadding = useIsWide() ? SPACE.lg : FLOATING_BUTTON_CLEARANCE;
  const canvasRef = useRef(null);
  const { drag, isGestureActive, panHandlers } = useGridGestures(gestureOptions);
  useBrowserGestureGuard(canvasRef, isGestureActive);

  return (
    <GestureDetector gesture={createGesture(panHandlers, gestureOptions.viewport)} touchAction="manipulation">
      <View ref={canvasRef} style={{ width, height: height + bottomPadding }}>
        {children}
        {drag && <DragPreview {...drag} />}
      </View>
    </GestureDetector>
  );
}
