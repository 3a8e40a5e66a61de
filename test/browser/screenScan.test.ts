import { createPhoto } from '../support/createPhoto';
import { SCORED_VERDICT, type PreviewPage } from './support/PreviewPage';
import { servePreview } from './support/servePreview';
import { setUpPreview } from './support/setUpPreview';

const { openHome, problems } = setUpPreview();

async function openHomeWithEye(): Promise<PreviewPage> {
  const preview = await openHome();
  await preview.pressPanelButton('Turn the eye on');
  return preview;
}

async function openFeed(): Promise<PreviewPage> {
  const preview = await openHomeWithEye();
  await preview.pressPanelButton('Switch to the feed');
  return preview;
}

async function expectEmptyHistory(preview: PreviewPage): Promise<void> {
  await preview.pressPanelButton('Switch to Askance');
  await preview.openTab('History');
  await preview.getText('No history').waitFor();
}

function waitForEyeSwitch(preview: PreviewPage, checked: boolean): Promise<void> {
  return preview.phone.getByRole('switch', { name: 'Floating eye', checked }).waitFor();
}

test('the switch leads through the system setting to a visible bubble', async () => {
  const preview = await openHome();

  await preview.phone.getByRole('switch', { name: 'Floating eye' }).click();
  await preview.phone.getByRole('switch', { name: 'Allow display over other apps' }).click();
  await preview.pressPanelButton('Back');

  await waitForEyeSwitch(preview, true);
  await preview.bubble.waitFor();
});

test('check 3: refusing consent shows the toast and saves nothing', async () => {
  const preview = await openFeed();

  await preview.bubble.click();
  await preview.pressButton('Cancel');

  await preview.getText('Scan cancelled').waitFor();
  await expectEmptyHistory(preview);
});

test('Cancel in the pill shows the toast and saves nothing', async () => {
  const preview = await openHomeWithEye();
  await preview.phone.getByRole('radio', { name: /DEEP/ }).click();
  await preview.startScreenScan();

  await preview.phone.getByRole('status', { name: 'Scan progress' }).getByRole('button').click();

  await preview.getText('Scan cancelled').waitFor();
  await expectEmptyHistory(preview);
});

test('check 5: protected playback is UNSCANNABLE, with no score', async () => {
  const preview = await openHomeWithEye();
  await preview.pressPanelButton('Protected playback');

  await preview.startScreenScan();

  expect(await preview.resultPanel.innerText()).toMatch(/UNSCANNABLE[^%]*content blocks capture/);
  await preview.pressButton('See full result');
  expect(await preview.readVerdict()).toBe('unscannable');
  expect(await preview.getText(/\d%/).count()).toBe(0);
});

describe.each([
  { location: 'inside the app', open: openHomeWithEye, isOverFeed: false },
  { location: 'over another app', open: openFeed, isOverFeed: true },
])('the bubble $location', ({ open, isOverFeed }) => {
  test('snaps to the nearer edge, and starts no scan', async () => {
    const preview = await open();

    await preview.dragElement(preview.bubble, { x: 120, y: 300 });

    // Hovering waits until the element has stopped moving.
    await preview.bubble.hover();
    const { x, y } = await preview.getCentre(preview.bubble);
    expect(Math.abs(x - 36)).toBeLessThan(10);
    expect(Math.abs(y - 300)).toBeLessThan(40);
    expect(await preview.getButton('Share screen').count()).toBe(0);
  });

  test('check 6: disappears in the bottom zone, and the switch reads off', async () => {
    const preview = await open();

    await preview.dragElement(preview.bubble, { x: 206, y: 850 });

    await preview.bubble.waitFor({ state: 'detached' });
    if (isOverFeed) await preview.pressPanelButton('Switch to Askance');
    await waitForEyeSwitch(preview, false);
  });
});

test('check 11: an image scan and a screen scan complete with the browser offline', async () => {
  const preview = await openHomeWithEye();
  // The phone has its models installed; the preview downloads them from its own server first.
  await preview.phone.locator('body').evaluate(() => window.phone?.services.scan.preloadEngine());
  await preview.getText('No scans yet').waitFor();
  await preview.page.context().setOffline(true);

  await preview.shareFile(await createPhoto(1024));
  expect(await preview.readVerdict()).toMatch(SCORED_VERDICT);
  await preview.pressButton('Done');
  await preview.startScreenScan();
  await preview.pressButton('See full result');

  expect(await preview.readVerdict()).toMatch(SCORED_VERDICT);
});

test('the fixture blocks and reports a request beyond the preview server', async () => {
  const preview = await openHome();
  const otherServer = await servePreview(process.env.PREVIEW_DIRECTORY);

  const request = preview.page.evaluate((url) => fetch(url, { mode: 'no-cors' }), otherServer.url);

  await expect(request.finally(otherServer.close)).rejects.toThrow('Failed to fetch');
  expect(problems.splice(0)).toEqual([`request: ${otherServer.url}/`]);
});
