import sharp from 'sharp';

import { createPhoto } from '@/test/support/createPhoto';

import { CONTENT_SIDE, TILE_SIDE } from '../../cropViews';
import { CLASSICAL_SIGNAL_KEYS } from '../../signalScore';
import { FEATURE_EXTRACTORS } from '../classicalSignals';
import { measureColorStatistics } from '../colorStatistics';
import { measureCompressionConsistency } from '../compressionConsistency';
import { createCropPlanes } from '../cropPlanes';
import { computeHeadLogit } from '../fittedHead';
import { measureFrequencySpectrum } from '../frequencySpectrum';
import { measureLightingEdgeConsistency } from '../lightingEdgeConsistency';
import { measureNoiseResidual } from '../noiseResidual';

type Shader = (x: number, y: number) => number | number[];

function drawSquare(side: number, shader: Shader): number[] {
  return Array.from({ length: side * side }).flatMap((_, index) => {
    const color = shader(index % side, Math.floor(index / side));
    return typeof color === 'number' ? [color, color, color, 255] : [...color, 255];
  });
}

function createPlanes(shader: Shader) {
  return createCropPlanes({
    content: Uint8Array.from(drawSquare(CONTENT_SIDE, shader)),
    tiles: Uint8Array.from(Array(9).fill(drawSquare(TILE_SIDE, shader)).flat()),
  });
}

async function createPhotoShader(jpegQuality: number): Promise<Shader> {
  const jpeg = await sharp(await createPhoto(CONTENT_SIDE))
    .jpeg({ quality: jpegQuality })
    .toBuffer();
  const luma = await sharp(jpeg).greyscale().raw().toBuffer();
  return (x, y) => luma[y * CONTENT_SIDE + x];
}

const checkerboard: Shader = (x, y) => 255 * ((x + y) % 2);
const EXTREME_IMAGES: Record<string, Shader> = {
  black: () => 0,
  white: () => 255,
  checkerboard,
  'saturated stripes': (x) => (x % 2 ? [255, 0, 255] : [0, 255, 0]),
  'hard edges': (x, y) => 255 * (((x >> 2) + (y >> 2)) % 2),
};

describe.each(CLASSICAL_SIGNAL_KEYS)('%s', (key) => {
  test.each(Object.keys(EXTREME_IMAGES))('has finite features on a %s image', async (name) => {
    const features = await FEATURE_EXTRACTORS[key](createPlanes(EXTREME_IMAGES[name]));

    expect(features.filter((value) => !Number.isFinite(value))).toEqual([]);
  });
});

test('frequencySpectrum finds the peak of a period-2 upsampling pattern', async () => {
  const photo = await createPhotoShader(100);
  const patterned: Shader = (x, y) => (photo(x, y) as number) + 6 * ((x + y) % 2);
  const [plain, withPattern] = await Promise.all(
    [photo, patterned].map((shader) => measureFrequencySpectrum(createPlanes(shader))),
  );

  const largestIncrease = Math.max(...withPattern.map((value, index) => value - plain[index]));

  expect(largestIncrease).toBeGreaterThan(3);
});

test('frequencySpectrum yields to the event loop after each pair of tiles', async () => {
  const planes = createPlanes(checkerboard);
  const yieldToEventLoop = jest.fn(async () => {});

  await measureFrequencySpectrum(planes, yieldToEventLoop);

  expect(yieldToEventLoop).toHaveBeenCalledTimes(planes.tiles.length / 2);
});

test('noiseResidual measures the grain amplitude, ignoring a smooth ramp', () => {
  const grainyRamp: Shader = (x, y) => 20 + x + 2 * ((x + y) % 2);

  const upperPercentile = measureNoiseResidual(createPlanes(grainyRamp)).at(-1);

  expect(upperPercentile).toBeCloseTo(Math.log(1 + 8));
});

test('compressionConsistency finds the strongest steps on the JPEG block boundary', async () => {
  const planes = createPlanes(await createPhotoShader(10));

  const gridContrast = measureCompressionConsistency(planes).slice(-8);

  expect(gridContrast.indexOf(Math.max(...gridContrast))).toBe(0);
});

test('colorStatistics separates two palettes of equal luma', () => {
  const [grey, orange] = [createPlanes(() => 128), createPlanes(() => [200, 110, 32])];

  expect(orange.content.luma).toEqual(grey.content.luma);
  expect(measureColorStatistics(orange)).not.toEqual(measureColorStatistics(grey));
});

test('lightingEdgeConsistency gives the same features for an edge and its transpose', () => {
  const [vertical, horizontal] = [
    createPlanes((x) => (x > 30 ? 200 : 40)),
    createPlanes((_, y) => (y > 30 ? 200 : 40)),
  ];

  expect(measureLightingEdgeConsistency(vertical)).toEqual(
    measureLightingEdgeConsistency(horizontal),
  );
});

describe('computeHeadLogit', () => {
  const head = {
    hiddenWeights: [
      [1, 2],
      [-1, -2],
    ],
    hiddenBiases: [1, 0],
    outputWeights: [2, 5],
    outputBias: -1,
  };

  test('sums only the hidden units with a positive activation', () => {
    expect(computeHeadLogit(head, [1, 1])).toBe(7);
  });

  test('rejects a feature vector of another length', () => {
    expect(() => computeHeadLogit(head, [1])).toThrow('features has 1 values; the head takes 2');
  });
});
