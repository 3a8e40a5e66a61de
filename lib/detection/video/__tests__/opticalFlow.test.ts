import * as fc from 'fast-check';

import type { Point } from '../../image';
import { buildPyramid, createPatch, trackPatch, type Patch, type Pyramid } from '../opticalFlow';

const SIDE_PX = 128;
const CENTRE = { x: 64, y: 64 };

function renderTexture(shift: Point, brightness = 128): Pyramid {
  const data = new Uint8Array(4 * SIDE_PX * SIDE_PX).map((_, offset) => {
    const x = ((offset >> 2) % SIDE_PX) - shift.x;
    const y = Math.floor((offset >> 2) / SIDE_PX) - shift.y;
    const coarse = 30 * Math.sin(x / 7) + 30 * Math.cos(y / 8);
    return Math.round(brightness + coarse + 15 * Math.sin(x / 2.3) * Math.cos(y / 2.7));
  });
  return buildPyramid({ data, width: SIDE_PX, height: SIDE_PX });
}

const still = renderTexture({ x: 0, y: 0 });
const patch = createPatch(still, CENTRE) as Patch;

describe('trackPatch', () => {
  it('recovers a translation of up to 8 px to within 0.2 px', () => {
    const offsets = fc.integer({ min: -80, max: 80 }).map((tenths) => tenths / 10);
    fc.assert(
      fc.property(fc.record({ x: offsets, y: offsets }), (shift) => {
        const { x = NaN, y = NaN } = trackPatch(patch, renderTexture(shift))?.displacement ?? {};

        expect(Math.hypot(x - shift.x, y - shift.y)).toBeLessThan(0.2);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it('leaves no residual for a change of brightness', () => {
    const match = trackPatch(patch, renderTexture({ x: 0, y: 0 }, 148));

    expect(match?.residuals.every((residual) => Math.abs(residual) < 0.5)).toBe(true);
  });

  it('returns null when the patch leaves the picture', () => {
    const borderPatch = createPatch(still, { x: 20, y: 64 }) as Patch;

    expect(trackPatch(borderPatch, renderTexture({ x: -8, y: 0 }))).toBeNull();
  });
});

describe('createPatch', () => {
  it('returns null at the border', () => {
    expect(createPatch(still, { x: 8, y: 64 })).toBeNull();
  });
});
