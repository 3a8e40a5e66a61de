import path from 'node:path';

import sharp from 'sharp';

import type { ScreenSource } from '@/dev/fakes/FakeScreenCapture';
import type { Pixels, Point, Size } from '@/lib/detection/image';
import { renderPixels, SharpImage } from '@/scripts/node/sharpImage';

export const PORTRAIT_PATH = path.resolve(__dirname, '../../dev/samples/astronaut.png');
export const FACE_VIDEO_SIZE: Size = { width: 360, height: 360 };
/** Where the portrait's eyes are, in its own pixels. */
export const PORTRAIT_EYES = [
  { x: 203.5, y: 101.5 },
  { x: 247, y: 103.5 },
];
const EYE_RADIUS = { x: 11, y: 5 };
const EYELID_COLOR = [205, 165, 140];
const EYELASH_COLOR = [90, 60, 45];
const BLINK_DURATION_MS = 200;
/** The relative change of red, green and blue over a cardiac cycle. */
const PULSE_AMPLITUDES = [0.003, 0.008, 0.005];

export interface FaceVideoScript {
  bpm?: number;
  blinkStartsMs?: number[];
  /** How far the camera pans to either side, up to 75 px. */
  panPx?: number;
  /** Frames the spacesuit below the face instead. */
  excludesFace?: boolean;
}

function closeEyes({ data, width, height }: Pixels): Pixels {
  const closed = data.slice();
  for (const eye of PORTRAIT_EYES) {
    for (let index = 0; index < width * height; index++) {
      const x = ((index % width) - eye.x) / EYE_RADIUS.x;
      const y = (Math.floor(index / width) - eye.y) / EYE_RADIUS.y;
      const radius = Math.hypot(x, y);
      if (radius < 1) closed.set(y > 0 && radius > 0.7 ? EYELASH_COLOR : EYELID_COLOR, 4 * index);
    }
  }
  return { data: closed, width, height };
}

/** Cuts one frame and scales its channels, with dither, since the pulse is about one grey level. */
function renderFrame(portrait: Pixels, { x: left, y: top }: Point, gains: number[]): Pixels {
  const { width, height } = FACE_VIDEO_SIZE;
  const input = portrait.data;
  const data = new Uint8ClampedArray(4 * width * height).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const dither = ((x * 0.7549 + y * 0.5698) % 1) - 0.5;
      const inputOffset = 4 * ((top + y) * portrait.width + left + x);
      for (let channel = 0; channel < 3; channel++) {
        data[4 * (y * width + x) + channel] =
          input[inputOffset + channel] * gains[channel] + dither;
      }
    }
  }
  return { data: new Uint8Array(data.buffer), width, height };
}

/** Animates NASA's public-domain portrait of Eileen Collins with a pulse, blinks and a pan. */
export async function createFaceVideo(script: FaceVideoScript = {}): Promise<ScreenSource> {
  const { bpm = 72, blinkStartsMs = [], panPx = 20, excludesFace = false } = script;
  const openEyes = await renderPixels(sharp(PORTRAIT_PATH));
  const closedEyes = closeEyes(openEyes);
  const centredLeft = (openEyes.width - FACE_VIDEO_SIZE.width) / 2;
  const top = excludesFace ? openEyes.height - FACE_VIDEO_SIZE.height : 0;
  return {
    async getImage(timestampMs) {
      const isBlinking = blinkStartsMs.some(
        (startMs) => timestampMs >= startMs && timestampMs < startMs + BLINK_DURATION_MS,
      );
      const left = Math.round(centredLeft + panPx * Math.sin(timestampMs / 900));
      const phase = Math.sin((2 * Math.PI * bpm * timestampMs) / 60_000);
      const gains = PULSE_AMPLITUDES.map((amplitude) => 1 + amplitude * phase);
      return new SharpImage(
        renderFrame(isBlinking ? closedEyes : openEyes, { x: left, y: top }, gains),
      );
    },
  };
}
