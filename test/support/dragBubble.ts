import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { runAndFlush } from './renderApp';

interface Drag {
  translationX?: number;
  translationY?: number;
  velocityX?: number;
}

/** Drags the in-app bubble. `CANCELLED` models the system taking the touch away. */
export function dragBubble(drag: Drag, endState: State = State.END): Promise<void> {
  const motion = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0, ...drag };
  return runAndFlush(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId('bubblePan'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { ...motion, state: State.ACTIVE },
      { ...motion, state: endState },
    ]),
  );
}
