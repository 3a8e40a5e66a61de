import { screen } from '@testing-library/react-native';

import { createScenarioRecord, type RecordOptions } from '@/dev/scenarios/records';
import { pressButton, renderApp } from '@/test/support/renderApp';

jest.mock('@/lib/presentation/shippedEvaluation', () => ({
  shippedEvaluation: jest.requireActual('@/test/support/sampleEvaluation').SAMPLE_EVALUATION,
}));

const PROVENANCE = { declaresAi: true, generator: 'ComfyUI' };

async function openStoredResult(options: RecordOptions): Promise<void> {
  await renderApp({ records: [createScenarioRecord(options)] });
  await pressButton(/^Last scan/);
}

test('shows a stored result read-only, with area scores and no image', async () => {
  await openStoredResult({ verdict: 'LEANS_AI' });

  expect(screen.getByLabelText('Centre, 0.80')).toBeOnTheScreen();
  expect(screen.queryByTestId('thumbnail')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Scan again' })).toBeNull();
});

test('shows the date of a stored result', async () => {
  await openStoredResult({ verdict: 'LEANS_AI' });

  expect(screen.getByText(/^(Today|Yesterday), /)).toBeOnTheScreen();
});

test('shows no score for unscannable content', async () => {
  await openStoredResult({ verdict: 'UNSCANNABLE', source: 'screen' });

  expect(screen.getByText('This content blocks capture')).toBeOnTheScreen();
  expect(screen.queryByText(/%|confidence|Image classifier/)).toBeNull();
});

test.each([
  ['ORGANIC', ['File says: made with AI', 'ORGANIC']],
  ['AI_GENERATED', ['AI GENERATED', 'File says: made with AI']],
] as const)('orders the file’s claim and the verdict %s as %j', async (verdict, expectedOrder) => {
  await openStoredResult({ verdict, provenance: PROVENANCE });

  const texts = screen.getAllByText(/^(File says.*|ORGANIC|AI GENERATED)$/);

  expect(texts.map((text) => text.props.children)).toEqual(expectedOrder);
  expect(screen.getByText(/ComfyUI.*not verified/)).toBeOnTheScreen();
});

test('shows nothing about metadata that does not declare AI', async () => {
  await openStoredResult({
    verdict: 'ORGANIC',
    provenance: { declaresAi: false, generator: null },
  });

  expect(screen.queryByText(/File says/)).toBeNull();
});

test('suggests playing a video that did not move at DEEP', async () => {
  await openStoredResult({
    verdict: 'UNCLEAR',
    source: 'screen',
    depth: 'DEEP',
    video: 'noMotion',
  });

  expect(screen.getByText(/If the video was paused/)).toBeOnTheScreen();
});

test('gives the measured error rate, the limits and a next step', async () => {
  await openStoredResult({ verdict: 'LEANS_AI' });

  await pressButton(/How sure is this/);

  expect(screen.getByText('Wrong about 25 times in 100')).toBeOnTheScreen();
  expect(screen.getByText('“Not AI” does not mean “true”')).toBeOnTheScreen();
  expect(screen.getByText(/reverse image search/)).toBeOnTheScreen();
});

test('gives no figures for a result of another model version', async () => {
  await openStoredResult({ verdict: 'LEANS_AI', modelVersion: 'older' });

  await pressButton(/How sure is this/);

  expect(screen.getByText(/different version of the detector/)).toBeOnTheScreen();
  expect(screen.queryByText(/%|in 100/)).toBeNull();
});

test('explains a signal with its measured reliability', async () => {
  await openStoredResult({ verdict: 'LEANS_AI' });

  await pressButton('Sensor noise, 0.77');

  expect(screen.getByText(/grain that a camera sensor leaves/)).toBeOnTheScreen();
  expect(screen.getByText(/leans towards AI/)).toBeOnTheScreen();
  expect(screen.getByText(/right 62% of the time/)).toBeOnTheScreen();
});
