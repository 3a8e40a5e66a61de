import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import { PROJECT_DIRECTORY } from './support/buildPreview';
import { SCORED_VERDICT, type PreviewPage } from './support/PreviewPage';
import { setUpPreview } from './support/setUpPreview';

const CORPUS_DIRECTORY = path.resolve(
  PROJECT_DIRECTORY,
  process.env.CORPUS_DIRECTORY ?? '../shared/corpus',
);
const CORPUS_TIMEOUT_MS = 900_000;
const testWithCorpus = existsSync(CORPUS_DIRECTORY) ? test : test.skip;

const { openHome } = setUpPreview();

/** The corpus clips are MPEG-4 Part 2, which Chromium cannot play. Returns an H.264 copy's path. */
function transcodeClip(name: string): string {
  const inputPath = path.join(CORPUS_DIRECTORY, 'clips', name);
  const outputPath = path.join(PROJECT_DIRECTORY, 'output', 'browser-tests', name);
  // Frequent key frames keep the preview's seeks short.
  const encoderOptions = ['-c:v', 'libx264', '-preset', 'ultrafast', '-crf', '12', '-g', '6'];
  mkdirSync(path.dirname(outputPath), { recursive: true });
  execFileSync('ffmpeg', ['-y', '-v', 'error', '-i', inputPath, ...encoderOptions, outputPath]);
  return outputPath;
}

/** Resolves to the outcome on screen, in the terms of formats/expected.csv. */
async function readOutcome(preview: PreviewPage): Promise<Record<string, string>> {
  await preview.getButton('Done').waitFor();
  const counts = {
    verdict: await preview.phone.getByRole('heading', { name: SCORED_VERDICT }).count(),
    unsupported: await preview.getText('Unsupported file').count(),
    tooSmall: await preview.getText('Image too small').count(),
  };
  return {
    outcome: Object.entries(counts).find(([, count]) => count > 0)?.[0] ?? 'other',
    declares_ai: String((await preview.getText('File says: made with AI').count()) > 0),
  };
}

testWithCorpus(
  'every file of formats/expected.csv has its expected outcome',
  async () => {
    const directory = path.join(CORPUS_DIRECTORY, 'formats');
    const rows = parse<Record<string, string>>(readFileSync(path.join(directory, 'expected.csv')), {
      columns: true,
    });
    const preview = await openHome();
    const outcomes = [];

    for (const row of rows) {
      await preview.shareFile(path.join(directory, row.path));
      outcomes.push({ ...row, ...(await readOutcome(preview)) });
      await preview.pressButton('Done');
    }

    expect(rows.length).toBeGreaterThan(0);
    expect(outcomes).toEqual(rows);
  },
  CORPUS_TIMEOUT_MS,
);

testWithCorpus(
  'check 4: DEEP counts to 32/32 on a face video and scores the video signals',
  async () => {
    const preview = await openHome();
    await preview.pressPanelButton('Turn the eye on');
    await preview.phone.getByRole('radio', { name: /DEEP/ }).click();
    await preview.postFile(transcodeClip('safl-celebdf-real-1.mp4'));
    // The last count can show too briefly for polling, so the page records each one.
    const countTexts = await preview.phone.locator('body').evaluateHandle(() => {
      const texts: string[] = [];
      window.phone?.overlay.store.subscribe(({ pill }) => pill && texts.push(pill.countText));
      return texts;
    });

    await preview.startScreenScan();
    await preview.resultPanel.waitFor({ timeout: CORPUS_TIMEOUT_MS });
    await preview.pressButton('See full result');

    expect(await preview.readVerdict()).toMatch(SCORED_VERDICT);
    expect(await countTexts.jsonValue()).toEqual(
      expect.arrayContaining(['1/32', '16/32', '32/32']),
    );
    const videoScores = preview.getButton(/^(Heartbeat|Texture motion|Blinking), [01]\.\d\d$/);
    expect(await videoScores.count()).toBe(3);
  },
  CORPUS_TIMEOUT_MS,
);
