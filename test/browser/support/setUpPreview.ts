import type { Browser, BrowserContext } from 'playwright-core';

import { launchChromium } from './launchChromium';
import { PreviewPage } from './PreviewPage';
import { servePreview, type PreviewServer } from './servePreview';

/** Tall enough to show the phone unscaled. */
const VIEWPORT = { width: 1280, height: 968 };
const ACTION_TIMEOUT_MS = 180_000;

export interface PreviewFixture {
  /** Each blocked request and uncaught error. A test fails unless this ends empty. */
  problems: string[];
  /** Opens a fresh installation, on its first screen. */
  openPreview(): Promise<PreviewPage>;
  /** Opens a fresh installation and finishes the onboarding. */
  openHome(): Promise<PreviewPage>;
}

/** Registers the hooks of a browser test file. Requests beyond the preview server are blocked. */
export function setUpPreview(): PreviewFixture {
  const problems: string[] = [];
  let server: PreviewServer;
  let browser: Browser;
  let context: BrowserContext;

  beforeAll(async () => {
    server = await servePreview(process.env.PREVIEW_DIRECTORY);
    browser = await launchChromium();
  });
  beforeEach(async () => {
    context = await browser.newContext({ viewport: VIEWPORT });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.on('weberror', (error) => problems.push(`uncaught error: ${error.error().stack}`));
    // The app reports storage and engine failures as warnings, which explain a later timeout.
    context.on('console', (message) => {
      if (message.type() === 'warning') console.warn(message.text());
    });
    await context.route(
      (url) => url.origin !== server.url,
      (route) => {
        problems.push(`request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await context.routeWebSocket(/./, (socket) => problems.push(`request: ${socket.url()}`));
  });
  afterEach(async () => {
    await context.close();
    expect(problems.splice(0)).toEqual([]);
  });
  afterAll(async () => {
    await browser.close();
    await server.close();
  });

  async function openPreview(): Promise<PreviewPage> {
    const page = await context.newPage();
    await page.goto(server.url);
    return new PreviewPage(page);
  }

  async function openHome(): Promise<PreviewPage> {
    const preview = await openPreview();
    await preview.pressButton('Continue');
    return preview;
  }

  return { problems, openPreview, openHome };
}
