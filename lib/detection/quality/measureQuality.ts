import { getShortSide, type ImageSource, type Rectangle } from '../image';
import type { QualityFlag } from '../verdict';

const MIN_SHORT_SIDE_PX = 256;

/** Measures the quality of `region` of `image`. */
export async function measureQuality(_image: ImageSource, region: Rectangle): Promise<QualityFlag> {
  return getShortSide(region) < MIN_SHORT_SIDE_PX ? 'lowRes' : 'none';
}
