import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { createNodeModelRuntime } from '@/scripts/node/nodeModelRuntime';
import { renderPixels } from '@/scripts/node/sharpImage';
import { PORTRAIT_EYES, PORTRAIT_PATH } from '@/test/support/faceVideo';

import { getBounds } from '../../image';
import { EYE_CONTOURS, getBoundingBox, getCentre, getDistance } from '../faceGeometry';
import { loadFaceModels, type FaceModels } from '../faceModels';
import { findFace, locateFace, type RegionPixels } from '../findFace';

let models: FaceModels;
beforeAll(async () => {
  models = await loadFaceModels(createNodeModelRuntime(1));
});

async function createView(pipeline: Sharp): Promise<RegionPixels> {
  const pixels = await renderPixels(pipeline.resize(384, 384, { fit: 'inside' }));
  return { pixels, region: getBounds(pixels) };
}

describe('findFace', () => {
  it('returns the eyes in the coordinates of a region that is offset and not square', async () => {
    const region = { x: 100, y: 20, width: 240, height: 480 };
    const extract = { left: region.x, top: region.y, width: region.width, height: region.height };
    const { pixels } = await createView(sharp(PORTRAIT_PATH).extract(extract));

    const { landmarks = [] } = (await findFace(models, { pixels, region })) ?? {};

    EYE_CONTOURS.forEach((contour, eyeIndex) => {
      const centre = getCentre(getBoundingBox(contour.map((index) => landmarks[index])));
      expect(getDistance(centre, PORTRAIT_EYES[eyeIndex])).toBeLessThan(3);
    });
  });

  it('aligns the crop with a tilted face', async () => {
    const upright = await findFace(models, await createView(sharp(PORTRAIT_PATH)));

    const tilted = await findFace(models, await createView(sharp(PORTRAIT_PATH).rotate(30)));

    const rotation = Number(tilted?.crop.angleRadians) - Number(upright?.crop.angleRadians);
    expect(rotation).toBeCloseTo(Math.PI / 6, 1);
  });

  it.each(['raccoon.jpg', 'coffee.png', 'rocket.jpg'])('finds no face in %s', async (fileName) => {
    const view = await createView(sharp(path.join(PORTRAIT_PATH, '..', fileName)));

    expect(await findFace(models, view)).toBeNull();
  });
});

describe('locateFace', () => {
  it('returns null for a crop that misses the face', async () => {
    const crop = { centre: { x: 280, y: 300 }, side: 120, angleRadians: 0 };

    expect(await locateFace(models, await createView(sharp(PORTRAIT_PATH)), crop)).toBeNull();
  });
});
