import { getBounds, type Rectangle } from '../image';
import { findBlankRegion, isUniform } from './findBlankRegion';
import { getChangedShare, readMaskedLuma, reduceSize, type LumaPlane } from './lumaPlane';
import { hasSameSize, mapRectangle } from './rectangles';
import { getSearchArea, mapToScreen, readScreenLayout, type ScreenImage } from './screenLayout';
import { getProminence, selectPicture } from './selectPicture';

const PREVIEW_SHORT_SIDE_PX = 96;
const PREVIEW_MAX_PIXEL_COUNT = 24_000;
/** Less than the eyes and mouth of a talking head, more than a cursor or a spinner. */
export const MIN_MOVING_SHARE = 0.005;
/** Exceeds any prominence, so that a moving picture beats every static one. */
const MOTION_BONUS = 1;

export type ScreenContent =
  | { kind: 'picture'; region: Rectangle }
  | { kind: 'blank' } // protected playback, or a screen of one colour
  | { kind: 'none' };

/** Reads a small copy of the screen, for comparison with other frames. */
export function readPreview(screen: ScreenImage): Promise<LumaPlane> {
  const searchArea = getSearchArea(screen);
  const size = reduceSize(searchArea, PREVIEW_SHORT_SIDE_PX, PREVIEW_MAX_PIXEL_COUNT);
  return readMaskedLuma(screen.image, searchArea, size, screen.maskedRegions);
}

/**
 * Selects the picture that moves, else the most prominent picture or black player. The region can
 * overlap `screen.maskedRegions`.
 *
 * @param previews `readPreview` of the latest frames, oldest first, ending with that of `screen`.
 */
export async function findContentRegion(
  screen: ScreenImage,
  previews: LumaPlane[] = [],
): Promise<ScreenContent> {
  const layout = await readScreenLayout(screen);
  const latestPreview = previews[previews.length - 1];
  // The first frames of a capture can be black, which is not motion.
  const earlierPreviews = previews
    .slice(0, -1)
    .filter((preview) => hasSameSize(preview, latestPreview) && !isUniform(preview));

  function getScore(region: Rectangle): number {
    const isMoving = earlierPreviews.some((preview) => {
      const box = mapRectangle(region, layout.searchArea, getBounds(preview));
      return getChangedShare(preview, latestPreview, box) >= MIN_MOVING_SHARE;
    });
    return getProminence(region, layout) + (isMoving ? MOTION_BONUS : 0);
  }

  const region = await selectPicture(screen.image, layout, getScore);
  const blankBox = findBlankRegion(layout.overview, layout);
  const blankScore = blankBox ? getProminence(mapToScreen(layout, blankBox), layout) : 0;
  if (region && getScore(region) > blankScore) return { kind: 'picture', region };
  return { kind: blankBox ? 'blank' : 'none' };
}
