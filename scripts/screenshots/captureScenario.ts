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
    ([scale, maxFontSize]) => {
      const elements = document.querySelectorAll<HTMLElement>(
        '#root [dir=auto]:not([data-scaled])',
      );
      for (const element of elements) {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        if (!fontFamily.includes('Inter')) continue;
        const factor = Math.min(scale, Math.max(1, maxFontSize / parseFloat(fontSize)));
        element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
        element.dataset.scaled = '';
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
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Resolves to a PNG of the scenario `name`. Rejects when the page throws. */
export async function captureScenario(
  browser: Browser,
  serverUrl: string,
  name: string,
  { width, height, fontScale }: Display,
): Promise<Buffer> {
  const page = await browser.newPage({
    viewport: { width, height },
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

    for (const step of [null, ...(SCENARIOS[name].steps ?? [])]) {
      if (step) await runStep(page, step);
      await waitUntilPainted(page);
      await scaleText(page, fontScale);
    }
    await page.waitForLoadState('networkidle');
    await scaleText(page, fontScale);
    if (pageErrors.length > 0) throw new AggregateError(pageErrors, `scenario "${name}" threw`);
    return await page.screenshot({ animations: 'disabled' });
  } finally {
    await page.close();
  }
}
