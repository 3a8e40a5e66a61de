import { fireEvent } from '@testing-library/react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';

import { runAndFlush } from './renderApp';

/** Jest has no layout, so the row's actions measure as wide as this row. */
const ROW_WIDTH_DP = 100;

function findPanGesture(element: ReactTestInstance | null): PanGesture {
  if (!element) throw new Error('row has no ancestor with a pan gesture');
  const { gesture } = element.props;
  return gesture?.handlerName === 'PanGestureHandler' ? gesture : findPanGesture(element.parent);
}

/** Drags the Swipeable around `row` until its right actions are open. */
export function swipeLeft(row: ReactTestInstance): Promise<void> {
  return runAndFlush(() => {
    fireEvent(row, 'layout', { nativeEvent: { layout: { width: ROW_WIDTH_DP } } });
    fireGestureHandler<PanGesture>(findPanGesture(row), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: -ROW_WIDTH_DP / 2 },
      { state: State.ACTIVE, translationX: -ROW_WIDTH_DP },
      { state: State.END, translationX: -ROW_WIDTH_DP },
    ]);
  });
}
