/**
 * A neural network trained on real and generated images. It sees a crop at three scales: whole, for
 * its content; in scaled tiles, for texture; and in unscaled tiles, for a decoder's traces.
 */
import { CONTENT_SIDE, TILE_BYTE_LENGTH, TILE_SIDE, type CropViews } from '../cropViews';
import type { Model } from '../modelRuntime';

export async function computeClassifierLogit(
  classifier: Model,
  { content, tiles, scaledTiles }: CropViews,
): Promise<number> {
  const tileDimensions = [1, tiles.length / TILE_BYTE_LENGTH, TILE_SIDE, TILE_SIDE, 4];
  const { logit } = await classifier.run({
    content: { data: content, dimensions: [1, CONTENT_SIDE, CONTENT_SIDE, 4] },
    tiles: { data: tiles, dimensions: tileDimensions },
    scaled_tiles: { data: scaledTiles, dimensions: tileDimensions },
  });
  return logit[0];
}
