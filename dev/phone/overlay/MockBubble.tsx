import { useState, type ReactElement, type PointerEvent } from 'react';
import { useDerivedValue, withTiming } from 'react-native-reanimated';

import { DismissZone } from '@/components/overlay/DismissZone';
import { EyeBubble } from '@/components/overlay/EyeBubble';
import type { Point } from '@/lib/detection/image';
import { clampPoint, isInDismissZone } from '@/lib/overlay/geometry';
import type { BubbleLayout } from '@/lib/overlay/Overlay';

import type { FakeOverlay } from '../../fakes/FakeOverlay';
import { TOUCH_SLOP_DP } from '../useTouchSlop';

/** A pointer that has rested this long before its release has no velocity. */
const FLING_TIMEOUT_MS = 80;
const NO_VELOCITY: Point = { x: 0, y: 0 };

interface Touch {
  start: Point;
  pointer: Point;
  timeMs: number;
  velocity: Point;
  isDrag: boolean;
}

interface MockBubbleProps {
  overlay: FakeOverlay;
  layout: BubbleLayout;
  label: string;
}

/** Behaves as the native bubble does: it reports gestures, and the controller places it. */
export function MockBubble({ overlay, layout, label }: MockBubbleProps): ReactElement {
  const [touch, setTouch] = useState<Touch | null>(null);
  const drag = touch?.isDrag ? touch : null;
  const isDragging = drag !== null;
  const isOverZone = isDragging && isInDismissZone(drag.pointer, layout);
  const visibility = useDerivedValue<number>(() => withTiming(isDragging ? 1 : 0));
  const attraction = useDerivedValue<number>(() => withTiming(isOverZone ? 1 : 0));
  const freePosition = drag ? clampPoint(drag.pointer, layout.dragBounds) : layout.position;
  const position = isOverZone ? layout.dismissTarget : freePosition;

  function handlePointerDown(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    const start = { x: event.clientX, y: event.clientY };
    const timeMs = event.timeStamp;
    setTouch({ start, pointer: start, timeMs, velocity: NO_VELOCITY, isDrag: false });
  }

  function handlePointerMove({ clientX: x, clientY: y, timeStamp }: PointerEvent): void {
    if (!touch) return;
    const { start, pointer, timeMs } = touch;
    const seconds = Math.max(timeStamp - timeMs, 1) / 1000;
    const velocity = { x: (x - pointer.x) / seconds, y: (y - pointer.y) / seconds };
    const isDrag = touch.isDrag || Math.hypot(x - start.x, y - start.y) > TOUCH_SLOP_DP;
    setTouch({ start, pointer: { x, y }, timeMs: timeStamp, velocity, isDrag });
    if (isDrag) overlay.emit('onDrag', { position: clampPoint({ x, y }, layout.dragBounds) });
  }

  function handlePointerUp({ timeStamp }: PointerEvent): void {
    setTouch(null);
    if (drag) {
      const velocity = timeStamp - drag.timeMs < FLING_TIMEOUT_MS ? drag.velocity : NO_VELOCITY;
      overlay.emit('onDrop', { zone: isOverZone ? 'dismiss' : 'screen', position, velocity });
    } else if (touch) {
      overlay.emit('onTap');
    }
  }

  return (
    <>
      <DismissZone layout={layout} visibility={visibility} attraction={attraction} />
      <div
        role="button"
        aria-label={label}
        className="overlay-bubble"
        data-following={isDragging && !isOverZone}
        style={{ left: position.x, top: position.y }}
        onPointerDown={handlePointerDown}
        onPointerMove={handlePointerMove}
        onPointerUp={handlePointerUp}
        onPointerCancel={() => setTouch(null)}
      >
        <EyeBubble diameter={layout.diameter} />
      </div>
    </>
  );
}
