import { useRef, type DOMAttributes } from 'react';

export const TOUCH_SLOP_DP = 8;

/** Returns handlers that drop the click after a drag, since Android cancels such a press. */
export function useTouchSlop(): DOMAttributes<HTMLElement> {
  const pressPosition = useRef({ x: 0, y: 0 });
  return {
    onPointerDownCapture({ clientX, clientY }) {
      pressPosition.current = { x: clientX, y: clientY };
    },
    onClickCapture(event) {
      const { x, y } = pressPosition.current;
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.hypot(event.clientX - x, event.clientY - y) > TOUCH_SLOP_DP) {
        event.stopPropagation();
      }
    },
  };
}
