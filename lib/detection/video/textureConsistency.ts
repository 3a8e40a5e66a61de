/**
 * textureOpticalFlow. On a surface that is nearly at rest, a camera's texture only jitters, with
 * noise and shake. Generated texture creeps steadily in one direction and changes as it goes.
 */
import type { Point } from '../image';
import { clamp, computeMedian, computeSum } from '../statistics';
import type { TextureTrack } from './textureTracks';
import type { Measurement } from './videoHead';

/** A patch is nearly at rest when it moves less than this over both steps. */
const MAX_RESTING_PATH_PX = 0.6;
/** Below this residual energy, in squared grey levels, the codec has copied the block. */
const MIN_RESIDUAL_ENERGY = 0.25;
/** Below this ratio of the two steps' motion, one frame is a re-encoded repeat of another. */
const MIN_STEP_RATIO = 0.3;
const FULL_TRACK_COUNT = 60;

function getLength({ x, y }: Point): number {
  return Math.hypot(x, y);
}

function hasTwoSteps(tracks: TextureTrack[]): boolean {
  const backwardPx = computeSum(tracks.map(({ backward }) => getLength(backward)));
  const forwardPx = computeSum(tracks.map(({ forward }) => getLength(forward)));
  return Math.min(backwardPx, forwardPx) > MIN_STEP_RATIO * Math.max(backwardPx, forwardPx);
}

function isRestingTexture(track: TextureTrack): boolean {
  return (
    Math.min(track.backwardEnergy, track.forwardEnergy) > MIN_RESIDUAL_ENERGY &&
    getLength(track.backward) + getLength(track.forward) <= MAX_RESTING_PATH_PX
  );
}

/** Returns the angle between the two steps: π for a straight path, 0 for a reversal. */
function getPathAngle({ backward, forward }: TextureTrack): number {
  const crossProduct = backward.x * forward.y - backward.y * forward.x;
  return Math.atan2(Math.abs(crossProduct), backward.x * forward.x + backward.y * forward.y);
}

/** Rises with the part of the middle frame's texture that neither neighbour has. */
function getResidualCorrelation(track: TextureTrack): number {
  return track.crossEnergy / Math.sqrt(track.backwardEnergy * track.forwardEnergy);
}

/** Both features are ratios, so neither scales with the contrast or the time between frames. */
export function measureTextureConsistency(tracksByFrame: TextureTrack[][]): Measurement {
  const tracks = tracksByFrame.filter(hasTwoSteps).flat().filter(isRestingTexture);
  if (tracks.length === 0) return { features: {}, reliability: 0 };
  return {
    features: {
      drift: computeMedian(tracks.map(getPathAngle)),
      shimmer: computeMedian(tracks.map(getResidualCorrelation)),
    },
    reliability: clamp(tracks.length / FULL_TRACK_COUNT, 0, 1),
  };
}
