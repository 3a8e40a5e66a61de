import { throwIfAborted } from '@/lib/detection/abort';
import { ALL_CROP_INDICES, CROP_COUNT } from '@/lib/detection/crops';
import { getBounds, type ImageDecoder } from '@/lib/detection/image';
import { measureQuality } from '@/lib/detection/quality/measureQuality';
import { findScreenshotPicture } from '@/lib/detection/region/findScreenshotPicture';

import { createThumbnail, type Analysis, type AnalysisContext } from './analysis';
import { openSharedImage } from './openSharedImage';
import type { SharedItem } from './ShareIntake';

/** Scores the five crops of a shared image, or of the picture inside a shared screenshot. */
export async function analyseImage(
  item: SharedItem,
  imageDecoder: ImageDecoder,
  { engine, abortSignal, reportProgress }: AnalysisContext,
): Promise<Analysis> {
  const { image, provenance } = await openSharedImage(item, imageDecoder);
  try {
    throwIfAborted(abortSignal);
    const contentRegion = (await findScreenshotPicture(image)) ?? getBounds(image);
    const qualityFlag = await measureQuality(image, contentRegion);
    const frame = { image, region: contentRegion, cropIndices: ALL_CROP_INDICES };
    const signals = await engine.score([frame], {
      abortSignal,
      onSignalStart: (signalKey, cropNumber) =>
        reportProgress({ unit: 'crops', count: cropNumber, total: CROP_COUNT, signalKey }),
    });
    const thumbnail = await createThumbnail(image, contentRegion);
    return {
      kind: 'scored',
      framesAnalysed: 1,
      signals,
      qualityFlag,
      contentRegion,
      thumbnail,
      provenance,
    };
  } finally {
    image.release();
  }
}
