import { createTaskQueue } from '@/lib/createTaskQueue';
import type { Rectangle } from '@/lib/detection/image';

import { createCanvasContext, type CanvasContext } from '../../browser/CanvasImage';
import {
  drawFeed,
  drawMedia,
  drawPlayerControls,
  getMediaRegion,
  SCREEN_SIZE_PX,
} from './drawFeed';

const PROTECTED_VIDEO_SIZE = { width: 1920, height: 1080 };

export interface FeedPost {
  kind: 'photo' | 'video' | 'protected';
  /** Everything but a playing video. */
  background: OffscreenCanvas;
  /** The element that plays above `background`, inside `region` (in screen pixels). */
  video?: { element: HTMLVideoElement; region: Rectangle };
  /** Draws the screen as it was at `timeMs` on the `performance.now()` clock. */
  drawScreen(timeMs: number): Promise<CanvasContext>;
}

function copyCanvas(canvas: OffscreenCanvas): CanvasContext {
  const context = createCanvasContext(SCREEN_SIZE_PX);
  context.drawImage(canvas, 0, 0);
  return context;
}

function createStillPost(kind: FeedPost['kind'], { canvas }: CanvasContext): FeedPost {
  return { kind, background: canvas, drawScreen: async () => copyCanvas(canvas) };
}

export async function createPhotoPost(file: Blob): Promise<FeedPost> {
  const bitmap = await createImageBitmap(file);
  const context = drawFeed(bitmap, 'Can you believe this shot?');
  drawMedia(context, bitmap, bitmap);
  bitmap.close();
  return createStillPost('photo', context);
}

export function createProtectedPost(): FeedPost {
  const context = drawFeed(PROTECTED_VIDEO_SIZE, 'Now streaming: episode 4');
  drawPlayerControls(context, PROTECTED_VIDEO_SIZE);
  return createStillPost('protected', context);
}

function waitForVideoEvent(video: HTMLVideoElement, name: 'loadeddata' | 'seeked'): Promise<void> {
  return new Promise((resolve, reject) => {
    video.addEventListener(name, () => resolve(), { once: true });
    video.onerror = () => reject(new Error(`the video failed: ${video.error?.message}`));
  });
}

async function loadVideo(url: string): Promise<HTMLVideoElement> {
  const video = document.createElement('video');
  Object.assign(video, { muted: true, loop: true, preload: 'auto', src: url });
  await waitForVideoEvent(video, 'loadeddata');
  return video;
}

/**
 * Inference blocks the page's only thread, so the page cannot sample the playing video on time, as
 * the phone's capture thread does. A second element seeks to the frame that was visible instead.
 */
export async function createVideoPost(file: Blob): Promise<FeedPost> {
  const url = URL.createObjectURL(file);
  const [element, seekingVideo] = await Promise.all([loadVideo(url), loadVideo(url)]);
  const size = { width: element.videoWidth, height: element.videoHeight };
  const background = drawFeed(size, 'Watch until the end.').canvas;

  async function drawAt(timeMs: number): Promise<CanvasContext> {
    const { currentTime, duration } = element;
    const seconds = currentTime - (performance.now() - timeMs) / 1000;
    seekingVideo.currentTime = ((seconds % duration) + duration) % duration;
    await waitForVideoEvent(seekingVideo, 'seeked');
    const context = copyCanvas(background);
    drawMedia(context, seekingVideo, size);
    return context;
  }

  const enqueueDraw = createTaskQueue();
  return {
    kind: 'video',
    background,
    video: { element, region: getMediaRegion(size) },
    drawScreen: (timeMs) => enqueueDraw(() => drawAt(timeMs)),
  };
}
