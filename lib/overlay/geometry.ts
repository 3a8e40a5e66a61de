/**
 * The bubble's geometry, in dp, for both the in-app and the native bubble. Every function is a
 * worklet, because the in-app bubble calls it on the UI thread; a worklet captures its helpers by
 * value, so each is declared before its callers.
 */
import type { Point, Rectangle } from '@/lib/detection/image';

import type { BubbleLayout, OverlayDisplay } from './Overlay';

export const BUBBLE_DIAMETER_DP = 56;
const EDGE_MARGIN_DP = 8;
/** Measured from the bottom inset. It also keeps a resting bubble clear of tab bars. */
const DISMISS_ZONE_HEIGHT_DP = 128;
const DISMISS_TARGET_OFFSET_DP = 80;
/** A released bubble is treated as if it kept its velocity for this long. */
const FLING_PROJECTION_SECONDS = 0.15;

function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function clampPoint({ x, y }: Point, bounds: Rectangle): Point {
  'worklet';
  return {
    x: clamp(x, bounds.x, bounds.x + bounds.width),
    y: clamp(y, bounds.y, bounds.y + bounds.height),
  };
}

/** The range of the bubble's centre that leaves `reservedHeight` free above the bottom inset. */
function getCentreBounds(display: OverlayDisplay, reservedHeight: number): Rectangle {
  'worklet';
  const { width, height, insets } = display;
  const padding = BUBBLE_DIAMETER_DP / 2 + EDGE_MARGIN_DP;
  return {
    x: insets.left + padding,
    y: insets.top + padding,
    width: Math.max(0, width - insets.left - insets.right - 2 * padding),
    height: Math.max(0, height - insets.top - insets.bottom - reservedHeight - 2 * padding),
  };
}

/** Converts a stored position, as fractions of the resting range, to the bubble's centre. */
export function getRestPosition(fraction: Point, display: OverlayDisplay): Point {
  'worklet';
  const { x, y, width, height } = getCentreBounds(display, DISMISS_ZONE_HEIGHT_DP);
  return { x: x + fraction.x * width, y: y + fraction.y * height };
}

/** Returns where a released bubble comes to rest, as fractions: `x` is 0 or 1, a side edge. */
export function getSnapFraction(position: Point, velocity: Point, display: OverlayDisplay): Point {
  'worklet';
  const bounds = getCentreBounds(display, DISMISS_ZONE_HEIGHT_DP);
  const offsetX = position.x + velocity.x * FLING_PROJECTION_SECONDS - bounds.x;
  const offsetY = position.y + velocity.y * FLING_PROJECTION_SECONDS - bounds.y;
  return {
    x: offsetX < bounds.width / 2 ? 0 : 1,
    y: bounds.height > 0 ? clamp(offsetY / bounds.height, 0, 1) : 0,
  };
}

export function getBubbleLayout(fraction: Point, display: OverlayDisplay): BubbleLayout {
  'worklet';
  const { width, height, insets } = display;
  const zoneHeight = DISMISS_ZONE_HEIGHT_DP + insets.bottom;
  return {
    diameter: BUBBLE_DIAMETER_DP,
    position: getRestPosition(fraction, display),
    dragBounds: getCentreBounds(display, 0),
    dismissZone: { x: 0, y: height - zoneHeight, width, height: zoneHeight },
    dismissTarget: {
      x: (insets.left + width - insets.right) / 2,
      y: height - insets.bottom - DISMISS_TARGET_OFFSET_DP,
    },
  };
}

/** The zone spans the display's width, and a pointer below the display is still inside it. */
export function isInDismissZone(pointer: Point, { dismissZone }: BubbleLayout): boolean {
  'worklet';
  return pointer.y >= dismissZone.y;
}
