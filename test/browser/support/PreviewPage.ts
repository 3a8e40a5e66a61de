import type { FrameLocator, Locator, Page } from 'playwright-core';

import type { Point } from '@/lib/detection/image';

type Name = string | RegExp;

export const SCORED_VERDICT =
  /^(organic|leans organic|unclear|leans AI|AI generated), \d+% confidence$/;

/** Drives the preview as a person does: through the side panel and the phone's screen. */
export class PreviewPage {
  readonly phone: FrameLocator;
  readonly bubble: Locator;
  readonly resultPanel: Locator;
  readonly historyRows: Locator;

  constructor(readonly page: Page) {
    this.phone = page.frameLocator('iframe');
    this.bubble = this.getButton('Scan the screen');
    this.resultPanel = this.phone.getByRole('region', { name: 'Result panel' });
    this.historyRows = this.getButton(/, (Image|Screen) · /);
  }

  getButton(name: Name): Locator {
    return this.phone.getByRole('button', { name, exact: true });
  }

  getText(text: Name): Locator {
    return this.phone.getByText(text).filter({ visible: true });
  }

  pressButton(name: Name): Promise<void> {
    return this.getButton(name).click();
  }

  /**
   * A sheet rests below the screen for its first frames, which Playwright takes for stable, so a
   * plain click can press and release while the button moves.
   */
  async pressSheetButton(name: Name): Promise<void> {
    await this.phone
      .getByRole('dialog')
      .and(this.phone.locator('[style*="translateY(0px)"]'))
      .waitFor();
    await this.pressButton(name);
  }

  async forceQuit(): Promise<void> {
    await Promise.all([
      this.page.waitForEvent('framenavigated'),
      this.pressPanelButton('Force-quit'),
    ]);
  }

  pressPanelButton(name: string, groupName?: string): Promise<void> {
    const scope = groupName ? this.page.getByRole('region', { name: groupName }) : this.page;
    return scope.getByRole('button', { name, exact: true }).click();
  }

  openTab(name: 'Home' | 'History' | 'Settings'): Promise<void> {
    return this.phone.getByRole('tab', { name }).click();
  }

  async selectStubEngine(pAi: number): Promise<void> {
    await this.pressPanelButton('Stub');
    await this.page.getByRole('slider').fill(String(pAi));
  }

  shareFile(file: string | Uint8Array): Promise<void> {
    return this.chooseFile('Share a file…', file);
  }

  async postFile(filePath: string): Promise<void> {
    await this.chooseFile('Post a photo or video…', filePath);
    await this.phone.getByRole('img', { name: /^Feed/ }).waitFor();
  }

  /** Waits for Result, and resolves to its heading, such as "leans AI, 30% confidence". */
  async readVerdict(): Promise<string | null> {
    const heading = this.phone.getByRole('heading', { name: /confidence$|^unscannable$/ });
    return heading.getAttribute('aria-label');
  }

  /** Shares the 1024 px sample photo, and closes its result. */
  async completeImageScan(): Promise<void> {
    await this.pressPanelButton('Raccoon', 'Share to Askance');
    await this.pressButton('Done');
  }

  async startScreenScan(): Promise<void> {
    await this.bubble.click();
    await this.pressButton('Share screen');
  }

  /** Drags the centre of `element` to `target`, in the phone's coordinates, and lets it rest. */
  async dragElement(element: Locator, target: Partial<Point>): Promise<void> {
    await element.hover();
    const [screen, start] = [await this.getScreenOrigin(), await this.getCentre(element)];
    const { x = start.x, y = start.y } = target;
    await this.page.mouse.down();
    await this.page.mouse.move(screen.x + x, screen.y + y, { steps: 30 });
    // Longer than the velocity trackers' windows, so that the release is not a fling.
    await this.page.waitForTimeout(350);
    await this.page.mouse.move(screen.x + x, screen.y + y, { steps: 3 });
    await this.page.mouse.up();
  }

  /** Resolves to the centre of `element` in the phone's coordinates. */
  getCentre(element: Locator): Promise<Point> {
    return element.evaluate((node) => {
      const { x, y, width, height } = node.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    });
  }

  private getScreenOrigin(): Promise<Point> {
    return this.page.locator('iframe').evaluate((node) => node.getBoundingClientRect().toJSON());
  }

  private async chooseFile(buttonName: string, file: string | Uint8Array): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressPanelButton(buttonName);
    const payload = { name: 'file', mimeType: 'application/octet-stream' };
    await (
      await chooser
    ).setFiles(typeof file === 'string' ? file : { ...payload, buffer: Buffer.from(file) });
  }
}
