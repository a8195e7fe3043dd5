import { Gesture, type PanGesture, PointerType } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

export const gripWidth = 44;

const holdMs = 350;

interface Steps {
  touch: (y: number) => void;
  lift: (y: number) => void;
  move: (y: number) => void;
  release: (dropped: boolean) => void;
}

/** A mouse drags at once. A finger does so on the grip, and elsewhere holds first, so that swiping still scrolls. */
export function dragGesture({ touch, lift, move, release }: Steps) {
  const dragging = (pan: PanGesture) =>
    pan
      .onBegin(({ y }) => {
        'worklet';
        scheduleOnRN(touch, y);
      })
      .onStart(({ y }) => {
        'worklet';
        scheduleOnRN(lift, y);
      })
      .onUpdate(({ y }) => {
        'worklet';
        scheduleOnRN(move, y);
      })
      .onEnd((_event, success) => {
        'worklet';
        scheduleOnRN(release, success);
      });

  const atOnce = Gesture.Pan()
    .minDistance(8)
    .onTouchesDown(({ pointerType, allTouches }, manager) => {
      'worklet';
      if (pointerType !== PointerType.MOUSE && allTouches.some(({ x }) => x > gripWidth)) manager.fail();
    });

  return Gesture.Race(dragging(atOnce), dragging(Gesture.Pan().activateAfterLongPress(holdMs)));
}
