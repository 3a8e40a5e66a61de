/**
 * Two neural networks whose odds add: one for swapped faces and one for generated faces. They see
 * the aligned face with its outline, where a swap changes resolution, texture and colour.
 */
import { createCropInputs } from '../face/findFace';
import { getBounds } from '../image';
import type { Model } from '../modelRuntime';
import type { FaceView } from './faceView';

const INPUT_TO_FACE_RATIO = 1.3;

export async function computeFaceLogit(model: Model, { pixels, face }: FaceView): Promise<number> {
  const crop = { ...face, side: INPUT_TO_FACE_RATIO * face.side };
  const { logit } = await model.run(createCropInputs({ pixels, region: getBounds(pixels) }, crop));
  return logit[0];
}
