import type { VideoInput, VideoSample } from '../Engine';
import { getCentre, type Face } from '../face/faceGeometry';
import type { FaceModels } from '../face/faceModels';
import { findFace, locateFace } from '../face/findFace';
import type { Rectangle } from '../image';
import { clamp } from '../statistics';

const SAMPLE_LONG_SIDE_PX = 256;
const DETECTION_INTERVAL_MS = 400;
/** A face hidden for less than this is searched for where it was, not in the whole content. */
const FACE_LOSS_TIMEOUT_MS = 500;
/** The margin lets the face move for several samples before a region change takes effect. */
const REGION_TO_FACE_RATIO = 2;
/** The region changes when its centre or size is off by this fraction of its side. */
const MAX_REGION_ERROR = 0.17;

/** Returns a square around `box`, shifted and cut to lie inside `bounds`. */
function getFaceRegion(box: Rectangle, bounds: Rectangle): Rectangle {
  const side = Math.ceil(REGION_TO_FACE_RATIO * Math.max(box.width, box.height));
  const width = Math.min(side, bounds.width);
  const height = Math.min(side, bounds.height);
  const centre = getCentre(box);
  return {
    x: clamp(Math.round(centre.x - width / 2), bounds.x, bounds.x + bounds.width - width),
    y: clamp(Math.round(centre.y - height / 2), bounds.y, bounds.y + bounds.height - height),
    width,
    height,
  };
}

function getRegionError(actual: Rectangle, target: Rectangle): number {
  const [actualCentre, targetCentre] = [getCentre(actual), getCentre(target)];
  return Math.max(
    Math.abs(actualCentre.x - targetCentre.x) / target.width,
    Math.abs(actualCentre.y - targetCentre.y) / target.height,
    Math.abs(Math.log(actual.width / target.width)),
    Math.abs(Math.log(actual.height / target.height)),
  );
}

/**
 * Follows one face through the samples and keeps the sampler aimed at it, or at the whole content
 * while there is none. State is in screen coordinates, since a region change takes effect late.
 */
export class FaceTracker {
  private face: Face | null = null;
  private lastSeenMs = -Infinity;
  private lastDetectionMs = -Infinity;
  private requestedRegion: Rectangle;

  constructor(
    private readonly models: FaceModels,
    private readonly video: VideoInput,
  ) {
    this.requestedRegion = video.contentRegion;
  }

  startSampling(): void {
    this.requestRegion(this.video.contentRegion);
  }

  async trackFace(sample: VideoSample): Promise<Face | null> {
    if (this.face) this.face = await locateFace(this.models, sample, this.face.crop);
    if (!this.face && sample.timestampMs - this.lastDetectionMs >= DETECTION_INTERVAL_MS) {
      this.lastDetectionMs = sample.timestampMs;
      this.face = await findFace(this.models, sample);
    }
    this.updateRegion(sample.timestampMs);
    return this.face;
  }

  /** Also call this for a repeated sample, or a lost face's static region would be kept forever. */
  updateRegion(timestampMs: number): void {
    const { contentRegion } = this.video;
    if (this.face) {
      this.lastSeenMs = timestampMs;
      const region = getFaceRegion(this.face.box, contentRegion);
      const hasDrifted = getRegionError(this.requestedRegion, region) > MAX_REGION_ERROR;
      if (hasDrifted) this.requestRegion(region);
    } else if (timestampMs - this.lastSeenMs > FACE_LOSS_TIMEOUT_MS) {
      if (this.requestedRegion !== contentRegion) this.requestRegion(contentRegion);
    }
  }

  private requestRegion(region: Rectangle): void {
    const scale = SAMPLE_LONG_SIDE_PX / Math.max(region.width, region.height);
    this.requestedRegion = region;
    this.video.sampler.setSampleRegion(region, {
      width: Math.ceil(region.width * scale),
      height: Math.ceil(region.height * scale),
    });
  }
}
