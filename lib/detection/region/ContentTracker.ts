import { getShortSide, type Rectangle } from '../image';
import {
  findBlankRegion,
  getBlackShare,
  isUniform,
  MIN_PLAYER_BLACK_SHARE,
} from './findBlankRegion';
import { findContentRegion, MIN_MOVING_SHARE, readPreview } from './findContentRegion';
import { getChangedShare, type LumaPlane } from './lumaPlane';
import {
  getMeanDifference,
  hasSameBorders,
  hasSameGeometry,
  readSnapshot,
  type PictureSnapshot,
} from './pictureSnapshot';
import {
  excludeRegions,
  expandRectangle,
  getArea,
  getIntersection,
  getIntersectionOverUnion,
  hasSameSize,
} from './rectangles';
import { readScreenLayout, type ScreenImage } from './screenLayout';
import { getProminence, selectPicture } from './selectPicture';

const MAX_PREVIEW_COUNT = 4;
const MIN_VISIBLE_SIDE_PX = 32;
const EDGE_TOLERANCE_PX = 2;
/** Two frames of one picture differ by less than this on average; two pictures by about 60. */
const MAX_SAME_PICTURE_DIFFERENCE_LEVELS = 24;
/** Prominence only decides between pictures that do not overlap the previous region. */
const PROMINENCE_WEIGHT = 0.01;

export type Observation =
  | { kind: 'new'; region: Rectangle } // pixels of the picture that no earlier frame showed
  | { kind: 'repeat' }
  | { kind: 'blank' }
  | { kind: 'none' }; // no picture yet, or it has left the screen

type MissingPicture = Extract<Observation, { kind: 'blank' | 'none' }>;

function containsRegion(outer: Rectangle, inner: Rectangle): boolean {
  const overlap = getIntersection(expandRectangle(outer, EDGE_TOLERANCE_PX), inner);
  return overlap !== null && getArea(overlap) === getArea(inner);
}

/** Finds the picture of a screen scan, and follows that one picture through the later frames. */
export class ContentTracker {
  /** Whether the picture has left the region in which it was found, by a scroll or a rotation. */
  isDisplaced = false;

  private previews: LumaPlane[] = [];
  /** The last search that found no picture. It is repeated only when the screen has changed. */
  private failedSearch: { preview: LumaPlane; result: MissingPicture } | null = null;
  private reference: PictureSnapshot | null = null;
  private initialBlackShare = 0;
  private hasMotion = false;

  /** Records a warm-up frame, which tells the moving picture from the static ones. */
  async addPreview(screen: ScreenImage): Promise<LumaPlane> {
    const preview = await readPreview(screen);
    this.previews = [...this.previews, preview].slice(-MAX_PREVIEW_COUNT);
    return preview;
  }

  async observeFrame(screen: ScreenImage): Promise<Observation> {
    const { reference } = this;
    const result = reference
      ? await this.followPicture(screen, reference)
      : await this.runSearch(screen, () => this.findPicture(screen));
    if ('kind' in result) return result;
    if (reference && this.isBlank(result.content)) return { kind: 'blank' };

    const region = excludeRegions(result.region, screen.maskedRegions);
    if (!region || getShortSide(region) < MIN_VISIBLE_SIDE_PX) return { kind: 'none' };
    if (!reference) this.initialBlackShare = getBlackShare(result.content);
    return this.updateReference(result) ? { kind: 'new', region } : { kind: 'repeat' };
  }

  /** Returns whether `snapshot` shows new content. */
  private updateReference(snapshot: PictureSnapshot): boolean {
    const { reference } = this;
    this.reference = snapshot;
    if (!reference) return true;
    if (!hasSameGeometry(reference, snapshot)) return this.hasMotion;
    if (getChangedShare(reference.content, snapshot.content) < MIN_MOVING_SHARE) {
      // Keeping the earlier content lets slow motion add up to a change.
      this.reference = { ...snapshot, content: reference.content };
      return false;
    }
    this.hasMotion = true;
    return true;
  }

  /** A night scene is largely black from the start, so it has to turn blacker still. */
  private isBlank(content: LumaPlane): boolean {
    const minBlackShare = Math.max(MIN_PLAYER_BLACK_SHARE, (1 + this.initialBlackShare) / 2);
    return isUniform(content) || getBlackShare(content) >= minBlackShare;
  }

  private async runSearch(
    screen: ScreenImage,
    search: () => Promise<PictureSnapshot | MissingPicture>,
  ): Promise<PictureSnapshot | MissingPicture> {
    const preview = await this.addPreview(screen);
    const { failedSearch } = this;
    if (
      failedSearch &&
      hasSameSize(failedSearch.preview, preview) &&
      getChangedShare(failedSearch.preview, preview) < MIN_MOVING_SHARE
    ) {
      return failedSearch.result;
    }
    const result = await search();
    this.failedSearch = 'kind' in result ? { preview, result } : null;
    return result;
  }

  private async findPicture(screen: ScreenImage): Promise<PictureSnapshot | MissingPicture> {
    const content = await findContentRegion(screen, this.previews);
    return content.kind === 'picture' ? readSnapshot(screen, content.region) : content;
  }

  private async followPicture(
    screen: ScreenImage,
    reference: PictureSnapshot,
  ): Promise<PictureSnapshot | MissingPicture> {
    if (hasSameSize(screen.image, reference.screenSize)) {
      const snapshot = await readSnapshot(screen, reference.region);
      if (hasSameBorders(reference, snapshot)) return snapshot;
    }
    return this.runSearch(screen, () => this.relocatePicture(screen, reference));
  }

  private async relocatePicture(
    screen: ScreenImage,
    reference: PictureSnapshot,
  ): Promise<PictureSnapshot | MissingPicture> {
    const layout = await readScreenLayout(screen);
    const region = await selectPicture(
      screen.image,
      layout,
      (candidate) =>
        getIntersectionOverUnion(candidate, reference.region) +
        PROMINENCE_WEIGHT * getProminence(candidate, layout),
    );
    const isRotated = !hasSameSize(screen.image, reference.screenSize);
    if (region && !isRotated && containsRegion(region, reference.region)) {
      // Only the interface beside the picture changed.
      return readSnapshot(screen, reference.region);
    }

    this.isDisplaced = true;
    const snapshot = region && (await readSnapshot(screen, region));
    if (snapshot && getMeanDifference(reference, snapshot) <= MAX_SAME_PICTURE_DIFFERENCE_LEVELS) {
      return snapshot;
    }
    return { kind: findBlankRegion(layout.overview, layout) ? 'blank' : 'none' };
  }
}
