import { createScenarioRecord, type RecordOptions } from '@/dev/scenarios/records';
import { SAMPLE_EVALUATION } from '@/test/support/sampleEvaluation';

import { getCondition, getSignalMeasurement, getVerdictMeasurement } from '../accuracy';
import {
  describeSignalReliability,
  describeVerdictReliability,
  formatRate,
  summariseAccuracy,
} from '../accuracyText';

function createRecord(options: Partial<RecordOptions> = {}) {
  const { modelVersion } = SAMPLE_EVALUATION;
  return createScenarioRecord({ verdict: 'LEANS_AI', modelVersion, ...options });
}

test.each<[Partial<RecordOptions>, string]>([
  [{}, 'original'],
  [{ qualityFlag: 'compressed' }, 'social'],
  [{ qualityFlag: 'lowRes' }, 'social'],
  [{ source: 'screen', qualityFlag: 'compressed' }, 'screen'],
  [{ source: 'screen', depth: 'DEEP', video: 'noMotion' }, 'screen'],
  [{ source: 'screen', depth: 'DEEP', video: [0.5, 0.5, 0.5] }, 'clips'],
])('maps a record with %j to the condition %s', (options, expectedCondition) => {
  expect(getCondition(createRecord(options))).toBe(expectedCondition);
});

describe('getVerdictMeasurement', () => {
  test.each([
    ['LEANS_AI', 0.1 / (0.1 + 0.3)],
    ['LEANS_ORGANIC', 0.12 / (0.48 + 0.12)],
  ] as const)('weights both classes equally in the error rate of %s', (verdict, expectedRate) => {
    const measurement = getVerdictMeasurement(SAMPLE_EVALUATION, createRecord({ verdict }));

    expect(measurement).toMatchObject({ errorRate: expect.closeTo(expectedRate), itemCount: 300 });
  });

  test.each([
    ['UNCLEAR', 'No answer either way'],
    ['ORGANIC', 'Too rare to rate'],
  ] as const)('gives %s no error rate, and the title "%s"', (verdict, expectedTitle) => {
    const measurement = getVerdictMeasurement(SAMPLE_EVALUATION, createRecord({ verdict }));

    expect(measurement).toMatchObject({ status: 'measured', errorRate: null });
    expect(describeVerdictReliability(measurement, verdict).title).toBe(expectedTitle);
  });

  test('gives no figures for another model version', () => {
    const record = createRecord({ modelVersion: 'older' });

    expect(getVerdictMeasurement(SAMPLE_EVALUATION, record)).toEqual({ status: 'otherModel' });
  });

  test('does not substitute another condition for one that was not measured', () => {
    const record = createRecord({ source: 'screen' });

    expect(getVerdictMeasurement(SAMPLE_EVALUATION, record)).toEqual({ status: 'notMeasured' });
  });
});

describe('getSignalMeasurement', () => {
  test.each([
    ['primaryClassifier', 'strong'],
    ['frequencySpectrum', 'moderate'],
    ['noiseResidual', 'weak'],
  ] as const)('rates %s as %s by its AUC', (key, strength) => {
    expect(getSignalMeasurement(SAMPLE_EVALUATION, createRecord(), key)).toMatchObject({
      strength,
    });
  });

  test('rates a video signal on clips, and as weak when its interval reaches chance', () => {
    const measurement = getSignalMeasurement(SAMPLE_EVALUATION, createRecord(), 'blinkRate');

    expect(describeSignalReliability(measurement)).toEqual({
      title: 'Reliability: weak',
      text: expect.stringMatching(/60% .* on videos\. That may be no better than guessing/),
    });
  });
});

test('states no accuracy for an empty report', () => {
  expect(summariseAccuracy({ modelVersion: 'new', conditions: {} })).not.toMatch(/\d/);
});

test('does not round a rare event to 0%', () => {
  expect([0, 0.002, 0.014].map(formatRate)).toEqual(['0%', '<1%', '1%']);
});
