import type { Browser, Locator, Page } from 'playwright-core';

import { MAX_SCALED_FONT_SIZE } from '@/components/ui/theme';
import { SCENARIOS, type Step } from '@/dev/scenarios/scenarios';

export interface Display {
  name: string;
  width: number;
  height: number;
  fontScale: number;
}

/** The time in the preview's status bar. */
const CLOCK_TIME = '2026-06-11T09:41:00Z';
const SWIPE_DISTANCE_PX = 130;

/** Chromium has no system font scale, so this applies Android's to every text but the icons. */
function scaleText(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(
    async ([scale, maxFontSize]) => {
      document.documentElement.dataset.fontScale = String(scale);
      window.visualViewport?.dispatchEvent(new Event('resize'));
      // Components that depend on the font scale mount new text.
      await new Promise(requestAnimationFrame);
      for (const element of document.querySelectorAll<HTMLElement>('#root [dir=auto]')) {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        if (!fontFamily.includes('Inter')) continue;
        const baseFontSize = parseFloat((element.dataset.fontSize ??= fontSize));
        const baseLineHeight = parseFloat((element.dataset.lineHeight ??= lineHeight));
        const factor = Math.min(scale, Math.max(1, maxFontSize / baseFontSize));
        element.style.fontSize = `${baseFontSize * factor}px`;
        element.style.lineHeight = `${baseLineHeight * factor}px`;
      }
    },
    [fontScale, MAX_SCALED_FONT_SIZE],
  );
}

function findText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

async function runStep(page: Page, step: Step): Promise<void> {
  if ('press' in step) return findText(page, step.press).click();
  if ('scrollTo' in step) {
    return findText(page, step.scrollTo).evaluate((element) =>
      element.scrollIntoView({ block: 'center' }),
    );
  }
  await findText(page, step.swipe).scrollIntoViewIfNeeded();
  const box = await findText(page, step.swipe).boundingBox();
  if (!box) throw new Error(`text "${step.swipe}" has no bounding box`);
  await page.mouse.move(box.x + SWIPE_DISTANCE_PX, box.y);
  await page.mouse.down();
  await page.mouse.move(box.x, box.y, { steps: 8 });
  await page.mouse.up();
}

async function waitUntilPainted(page: Page): Promise<void> {
  await page.locator('#root [dir=auto]:visible').first().waitFor();
  await page.waitForFunction(() => {
    for (const image of document.images) image.loading = 'eager';
    return [...document.images].every((image) => image.complete);
  });
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Opens the scenario `name` once and yields a PNG for each display. Throws when the page does. */
export async function* captureScenario(
  browser: Browser,
  serverUrl: string,
  name: string,
  displays: Display[],
): AsyncGenerator<{ display: Display; png: Buffer }> {
  const { steps = [] } = SCENARIOS[name];
  const page = await browser.newPage({
    viewport: displays[0],
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    locale: 'en-GB',
    timezoneId: 'UTC',
  });
  try {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.clock.setSystemTime(CLOCK_TIME);
    await page.goto(`${serverUrl}/?scenario=${name}`);
    await waitUntilPainted(page);
    for (const step of steps) await runStep(page, step);
    await page.waitForLoadState('networkidle');

    for (const display of displays) {
      await page.setViewportSize(display);
      await scaleText(page, display.fontScale);
      await waitUntilPainted(page);
      for (const step of steps) if ('scrollTo' in step) await runStep(page, step);
      if (pageErrors.length > 0) throw new AggregateError(pageErrors, `scenario "${name}" threw`);
      yield { display, png: await page.screenshot({ animations: 'disabled' }) };
    }
  } finally {
    await page.close();
  }
}
