import fs from 'node:fs';
import path from 'node:path';

import type { FaceModels } from '@/lib/detection/face/faceModels';
import { getBounds } from '@/lib/detection/image';
import { recordVideoSeries, type VideoSeries } from '@/lib/detection/video/recordVideoSeries';
import { createCaptureRequest } from '@/lib/scan/analyseScreen';
import type { LabelledFile } from '@/scripts/evaluation/labels';
import { createFileScreenCapture } from '@/scripts/screen/fileScreenCapture';

/** Plays a clip as the whole screen of a DEEP scan, and records its series. */
async function recordClip(faceModels: FaceModels, clipPath: string): Promise<VideoSeries> {
  const capture = await createFileScreenCapture(clipPath);
  const request = { ...createCaptureRequest('DEEP'), movesAppToBackground: false };
  const consent = await capture.requestSession(request);
  if (consent.status !== 'granted') throw new Error(`capture of ${clipPath} was refused`);

  const { session } = consent;
  try {
    for await (const { image } of session.frames) {
      const contentRegion = getBounds(image);
      image.release();
      return await recordVideoSeries(faceModels, { sampler: session, contentRegion });
    }
    throw new Error(`capture of ${clipPath} yielded no frame`);
  } finally {
    session.stop();
  }
}

/** Records a clip once, and afterwards reads its series from `cacheDirectory`. */
export async function loadClipSeries(
  faceModels: FaceModels,
  clip: LabelledFile,
  cacheDirectory: string,
): Promise<VideoSeries> {
  const cachePath = path.join(cacheDirectory, clip.source, `${path.basename(clip.path)}.json`);
  if (!fs.existsSync(cachePath)) {
    const series = await recordClip(faceModels, clip.path);
    fs.mkdirSync(path.dirname(cachePath), { recursive: true });
    fs.writeFileSync(cachePath, JSON.stringify(series));
  }
  return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
}
