/** Writes the documentation's two pictures of the preview, with the real engine's verdicts. */
import path from 'node:path';

import { buildPreview, PROJECT_DIRECTORY } from './support/buildPreview';
import { launchChromium } from './support/launchChromium';
import { PreviewPage } from './support/PreviewPage';
import { servePreview } from './support/servePreview';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'docs', 'screenshots');
const VIEWPORT = { width: 1120, height: 967 };
const ACTION_TIMEOUT_MS = 120_000;
const ANIMATION_DURATION_MS = 2000;

async function captureScreenshots(preview: PreviewPage): Promise<void> {
  const { page } = preview;
  await preview.pressButton('Continue');
  await preview.pressPanelButton('Turn the eye on');
  await preview.pressPanelButton('Raccoon', 'Share to Askance');
  await preview.readVerdict();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'preview.png') });

  await preview.pressButton('Done');
  await preview.startScreenScan();
  await preview.resultPanel.waitFor();
  await page.locator('iframe').screenshot({
    path: path.join(OUTPUT_DIRECTORY, 'overlay-panel.png'),
    style: '.phone-frame { border-radius: 0 !important }',
  });
}

async function main(): Promise<void> {
  const server = await servePreview(process.env.PREVIEW_DIRECTORY ?? (await buildPreview()));
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: VIEWPORT });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await page.goto(server.url);
    await captureScreenshots(new PreviewPage(page));
  } finally {
    await browser.close();
    await server.close();
  }
}

void main();
