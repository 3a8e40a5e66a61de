import type { Rectangle } from '@/lib/detection/image';

import { CanvasImage } from '../../browser/CanvasImage';
import type { ScreenSource } from '../../fakes/FakeScreenCapture';
import { PIXELS_PER_DP, SCREEN_SIZE_PX } from './drawFeed';
import type { FeedPost } from './feedPost';

/** The phone waits this long for the consent dialog to fade. */
const CONSENT_FADE_MS = 500;

function convertToScreenPixels({ left, top, right, bottom }: DOMRect): Rectangle {
  const x = Math.floor(left * PIXELS_PER_DP);
  const y = Math.floor(top * PIXELS_PER_DP);
  return {
    x,
    y,
    width: Math.min(Math.ceil(right * PIXELS_PER_DP), SCREEN_SIZE_PX.width) - x,
    height: Math.min(Math.ceil(bottom * PIXELS_PER_DP), SCREEN_SIZE_PX.height) - y,
  };
}

/** Captures the feed in real time. The system bars and the pill carry `data-masked`. */
export function createFeedScreen(getPost: () => FeedPost): ScreenSource {
  let startTimeMs = 0;
  return {
    start() {
      startTimeMs = performance.now() + CONSENT_FADE_MS;
    },
    waitUntil: (timestampMs) =>
      new Promise((resolve) => setTimeout(resolve, startTimeMs + timestampMs - performance.now())),
    getImage: async (timestampMs) =>
      new CanvasImage(await getPost().drawScreen(startTimeMs + timestampMs)),
    getMaskedRegions: () =>
      Array.from(document.querySelectorAll('[data-masked]'), (element) =>
        convertToScreenPixels(element.getBoundingClientRect()),
      ),
  };
}
