import calibration from '@/assets/models/calibration.json';
import evaluation from '@/assets/models/evaluation.json';

import { computeModelVersion } from '../modelVersion';

test('the shipped calibration was fitted to the shipped models', () => {
  expect(calibration.modelVersion).toBe(computeModelVersion(calibration));
});

test('the shipped evaluation describes the shipped model version', () => {
  expect(evaluation.modelVersion).toBe(calibration.modelVersion);
});
