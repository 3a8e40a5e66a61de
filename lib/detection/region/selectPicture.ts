import type { ImageSource, Rectangle } from '../image';
import { findBest, getArea } from './rectangles';
import { refineEdges, splitAtGutters } from './refinePicture';
import { mapToScreen, type ScreenLayout } from './screenLayout';

/** Among pictures of about the same size, as in a grid, this selects the most central one. */
const OFF_CENTRE_PENALTY = 0.1;

export function getProminence(region: Rectangle, { searchArea }: ScreenLayout): number {
  const offsetX = (region.x + region.width / 2 - searchArea.x) / searchArea.width - 0.5;
  const offsetY = (region.y + region.height / 2 - searchArea.y) / searchArea.height - 0.5;
  const areaShare = getArea(region) / getArea(searchArea);
  return areaShare * (1 - OFF_CENTRE_PENALTY * Math.hypot(offsetX, offsetY));
}

/** Resolves to the exact screen rectangle of the picture with the highest `getScore`, if any. */
export async function selectPicture(
  image: ImageSource,
  layout: ScreenLayout,
  getScore: (region: Rectangle) => number = (region) => getProminence(region, layout),
): Promise<Rectangle | null> {
  const scoreRegion = (region: Rectangle) => ({ region, score: getScore(region) });
  const candidates = layout.pictures.map(({ box }) => scoreRegion(mapToScreen(layout, box)));
  // Best first, so that only the leading candidate pays for full-resolution reads.
  for (;;) {
    const best = findBest(candidates, ({ score }) => score);
    if (!best) return null;
    const cells = await splitAtGutters(image, best.region, layout);
    if (!cells) return refineEdges(image, best.region, layout);
    candidates.splice(candidates.indexOf(best), 1, ...cells.map(scoreRegion));
  }
}
