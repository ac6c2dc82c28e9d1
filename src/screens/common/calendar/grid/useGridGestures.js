import { isEditable } from '@bluebell/functions/domain/appointments/statuses';
import { useRef, useState } from 'react';
import { PointerType } from 'react-native-gesture-handler';
import { isDeepEqual } from 'remeda';
import { getSwipeDirection } from '../swipe';

/**
 * A long press, or a mouse, drags an appointment. Any other sideways pan is a swipe once the columns can scroll
 * no further. The returned `drag` is `{ block, startMinute, frame }` during a drag, and otherwise null.
 */
export default function useGridGestures({ layout, viewport, canDrag, onDrop, onSwipe }) {
  const [drag, setDrag] = useState(null);
  // `{ origin, column, block, reachedEdges, mode }` of the latest touch; `mode` is 'drag', 'swipe' or undefined.
  const touchRef = useRef({});

  function beginTouch(origin) {
    const { column, block } = layout.hitTest(origin);
    const isDraggable = canDrag && block && isEditable(block.appointment) && block.appointment.day === column.day;
    const reachedEdges = viewport.listReachedEdges(layout.width);
    touchRef.current = { origin, column, block: isDraggable ? block : null, reachedEdges };
  }

  function updateDrag(point) {
    const { mode, block, origin } = touchRef.current;
    if (mode !== 'drag') return;
    const { startMinute, frame } = layout.getDropTarget({ block, origin, point });
    setDrag((current) => (isDeepEqual(current?.frame, frame) ? current : { block, startMinute, frame }));
  }

  function startDrag(point) {
    if (touchRef.current.block) touchRef.current.mode = 'drag';
    updateDrag(point);
  }

  function startImmediatePan(point) {
    const { origin, block, reachedEdges } = touchRef.current;
    const distanceX = point.absoluteX - origin.absoluteX;
    const isSideways = Math.abs(distanceX) > Math.abs(point.absoluteY - origin.absoluteY);
    if (block && point.pointerType === PointerType.MOUSE) startDrag(point);
    else if (isSideways && reachedEdges.includes(-Math.sign(distanceX))) touchRef.current.mode = 'swipe';
  }

  function updatePan(point) {
    updateDrag(point);
    if (touchRef.current.mode === 'drag') viewport.scrollTowards(point);
  }

  function endPan(point, isSuccessful) {
    const { mode, origin, column, block } = touchRef.current;
    setDrag(null);
    if (!isSuccessful) return;

    const direction = getSwipeDirection(point.absoluteX - origin.absoluteX);
    if (mode === 'swipe' && direction !== 0) onSwipe(direction);
    if (mode === 'drag') {
      const target = layout.getDropTarget({ block, origin, point });
      if (target.column.key !== column.key || target.startMinute !== block.startMinute) {
        onDrop(block.appointment, target);
      }
    }
  }

  return {
    drag,
    isGestureActive: () => Boolean(touchRef.current.mode),
    panHandlers: { beginTouch, startDrag, startImmediatePan, updatePan, endPan },
  };
}
