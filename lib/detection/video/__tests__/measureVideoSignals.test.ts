import videoHeads from '@/assets/models/videoSignals.json';

import type { VideoSignalKey } from '../../signalScore';
import type { FaceObservation, Rgb } from '../faceObservation';
import { measureVideoSignals } from '../measureVideoSignals';
import type { VideoSeries } from '../recordVideoSeries';
import type { TextureTrack } from '../textureTracks';
import { scoreMeasurement, type VideoHead } from '../videoHead';

const JITTERING_TRACK: TextureTrack = {
  backward: { x: 0.1, y: 0 },
  forward: { x: 0, y: 0.1 },
  backwardEnergy: 1,
  forwardEnergy: 1,
  crossEnergy: 0.2,
};
const DRIFTING_TRACK: TextureTrack = { ...JITTERING_TRACK, forward: { x: -0.1, y: 0 } };
/** A head with large weights, so that the expected scores do not depend on the latest fit. */
const FIXED_TEXTURE_HEAD: VideoHead = {
  drift: { mean: 2.07, deviation: 0.58, weight: 0.54 },
  shimmer: { mean: 0.31, deviation: 0.13, weight: 0.27 },
};

interface FaceScript {
  count?: number;
  getGreen?(index: number): number;
  isClosed?(index: number): boolean;
}

function createFaces(script: FaceScript = {}): FaceObservation[] {
  const { count = 160, getGreen = () => 140, isClosed = () => false } = script;
  return Array.from({ length: count }, (_, index) => ({
    timestampMs: 50 * index,
    skinColors: Array<Rgb>(3).fill([190, getGreen(index), 120]),
    eyeAspectRatio: isClosed(index) ? 0.15 : 0.3,
    eyeDarkness: 2,
  }));
}

function createSeries(overrides: Partial<VideoSeries>): VideoSeries {
  return { sampleCount: 160, changedSampleCount: 159, faces: [], textures: [], ...overrides };
}

function scoreSignal(
  key: VideoSignalKey,
  overrides: Partial<VideoSeries>,
  head: VideoHead = videoHeads[key],
): number {
  const measurement = measureVideoSignals(createSeries(overrides))[key];
  if (typeof measurement === 'string') throw new Error(`${key} is not applicable: ${measurement}`);
  return scoreMeasurement(head, measurement);
}

function scoreTracks(track: TextureTrack, count = 100, head?: VideoHead): number {
  return scoreSignal('textureOpticalFlow', { textures: [Array(count).fill(track)] }, head);
}

describe('applicability', () => {
  it.each([
    ['tooFewSamples', { sampleCount: 5, changedSampleCount: 4 }],
    ['noMotion', { changedSampleCount: 1 }],
  ])('gives all three signals the reason %s', (reason, overrides) => {
    const measurements = measureVideoSignals(createSeries({ faces: createFaces(), ...overrides }));

    expect(Object.values(measurements)).toEqual([reason, reason, reason]);
  });

  it.each([
    ['noFace', 0],
    ['noFace', 2],
    ['tooFewSamples', 6],
  ])('gives only the face signals the reason %s for %i face samples', (reason, count) => {
    expect(measureVideoSignals(createSeries({ faces: createFaces({ count }) }))).toEqual({
      rppgHeartbeat: reason,
      blinkRate: reason,
      textureOpticalFlow: expect.any(Object),
    });
  });

  it('does not count a pause as observed time', () => {
    const faces = createFaces({ count: 20 });
    faces.slice(10).forEach((face) => (face.timestampMs += 7000));

    expect(scoreSignal('rppgHeartbeat', { faces })).toBe(0.5);
  });
});

describe('a fixed texture head', () => {
  it('scores jittering texture as organic and drifting texture as generated', () => {
    expect(scoreTracks(JITTERING_TRACK, 100, FIXED_TEXTURE_HEAD)).toBeLessThan(0.45);
    expect(scoreTracks(DRIFTING_TRACK, 100, FIXED_TEXTURE_HEAD)).toBeGreaterThan(0.55);
  });
});

describe('the shipped heads', () => {
  it('score a pulse as organic and an aperiodic flicker as generated', () => {
    const pulse = createFaces({ getGreen: (index) => 140 + 0.4 * Math.sin(0.4 * index) });
    const flicker = createFaces({ getGreen: (index) => 140 + Math.sin(index ** 3) });

    expect(scoreSignal('rppgHeartbeat', { faces: pulse })).toBeLessThan(0.45);
    expect(scoreSignal('rppgHeartbeat', { faces: flicker })).toBeGreaterThan(0.55);
  });

  it('score no blink in 8 s above regular blinking, but as weak evidence', () => {
    const blinking = createFaces({ isClosed: (index) => index % 50 >= 46 });

    const staringScore = scoreSignal('blinkRate', { faces: createFaces() });

    expect(staringScore).toBeGreaterThan(scoreSignal('blinkRate', { faces: blinking }));
    expect(staringScore).toBeLessThan(0.7);
  });

  it('score jittering texture below 0.5 and drifting texture above it', () => {
    expect(scoreTracks(JITTERING_TRACK)).toBeLessThan(0.5);
    expect(scoreTracks(DRIFTING_TRACK)).toBeGreaterThan(0.5);
  });

  it('score a few tracks near 0.5', () => {
    expect(scoreTracks(DRIFTING_TRACK, 3)).toBeCloseTo(0.5, 2);
  });

  it.each([
    ['a re-encoded repeat', { forward: { x: -0.01, y: 0 } }],
    ['blocks that the codec copied', { forwardEnergy: 0 }],
    ['fast motion', { backward: { x: 3, y: 0 }, forward: { x: -3, y: 0 } }],
  ])('find no texture evidence in %s', (_, overrides) => {
    expect(scoreTracks({ ...DRIFTING_TRACK, ...overrides })).toBe(0.5);
  });
});
