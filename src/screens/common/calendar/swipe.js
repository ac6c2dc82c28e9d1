import { Gesture } from 'react-native-gesture-handler';

const MIN_SWIPE_DISTANCE = 50;

/** A pan that leaves vertical movement to the enclosing scroll view. */
export function createHorizontalPan() {
  return Gesture.Pan().runOnJS(true).activeOffsetX([-16, 16]).failOffsetY([-16, 16]);
}

/** Returns 1 for a swipe to the next period, -1 for the previous one, and 0 when `distanceX` is too short. */
export function getSwipeDirection(distanceX) {
  return Math.abs(distanceX) < MIN_SWIPE_DISTANCE ? 0 : -Math.sign(distanceX);
}
