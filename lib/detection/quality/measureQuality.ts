import { getShortSide, type ImageSource, type Rectangle } from '../image';
import type { QualityFlag } from '../verdict';
import { hasVisibleBlocks } from './blockiness';
import { findDetailPoints } from './detailPoints';
import { hasHeavyQuantization } from './jpegQuantization';
import { isUpscaled, MIN_SHORT_SIDE_PX } from './upscaling';

/** Measures the quality of `region` from its pixels alone. `lowRes` takes precedence. */
export async function measureQuality(image: ImageSource, region: Rectangle): Promise<QualityFlag> {
  if (getShortSide(region) < MIN_SHORT_SIDE_PX) return 'lowRes';
  const detailPoints = await findDetailPoints(image, region);
  if (await isUpscaled(image, region, detailPoints)) return 'lowRes';
  const isCompressed =
    (await hasHeavyQuantization(image, region, detailPoints)) ||
    (await hasVisibleBlocks(image, region));
  return isCompressed ? 'compressed' : 'none';
}
