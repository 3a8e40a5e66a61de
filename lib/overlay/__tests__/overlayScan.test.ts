import { createStubEngine } from '@/dev/fakes/stubEngine';
import { verdictColors } from '@/lib/presentation/colors';
import {
  flushPromises,
  launchServices,
  type LaunchedServices,
} from '@/test/support/launchServices';

let phone: LaunchedServices;
const getWindows = () => phone.overlay.store.getState();
const getScanStatus = () => phone.services.scan.store.getState().scan.status;

async function launchInBackground(pAi = 0.65): Promise<void> {
  phone = await launchServices({ engine: createStubEngine(pAi) });
  await phone.services.overlay.setEnabled(true);
  phone.lifecycle.setForeground(false);
}

/** Makes the capture deliver no frame, so that a granted scan stays in progress. */
function stallCapture(): void {
  phone.screenCapture.screen.waitUntil = () => new Promise(() => {});
}

async function grantConsent(): Promise<void> {
  phone.screenCapture.grant();
  await flushPromises();
}

async function scanFromBubble(): Promise<void> {
  phone.overlay.emit('onTap');
  await grantConsent();
}

beforeEach(() => launchInBackground());

describe('a scan over another app', () => {
  it('asks for consent without moving the app, and keeps the bubble meanwhile', () => {
    phone.overlay.emit('onTap');

    expect(phone.screenCapture.requests).toMatchObject([{ movesAppToBackground: false }]);
    expect(getWindows().bubble).not.toBeNull();
  });

  it('shows the toast and returns to idle when consent is refused', async () => {
    phone.overlay.emit('onTap');

    phone.screenCapture.refuse();
    await flushPromises();

    expect(getWindows().toast).toEqual({ text: 'Scan cancelled' });
    expect(getScanStatus()).toBe('idle');
  });

  it('asks again, with no toast, on a tap while the consent result is withheld', async () => {
    phone.overlay.emit('onTap');

    phone.overlay.emit('onTap');
    await flushPromises();

    expect(phone.screenCapture.requests).toHaveLength(2);
    expect(getWindows().toast).toBeNull();
  });

  it('replaces the bubble with the pill before the first frame', async () => {
    stallCapture();

    await scanFromBubble();

    expect(getWindows()).toMatchObject({ bubble: null, pill: { countText: '0/16', fraction: 0 } });
  });

  it('counts to the last frame in the pill', async () => {
    const countTexts: string[] = [];
    phone.overlay.store.subscribe(({ pill }) => pill && countTexts.push(pill.countText));

    await scanFromBubble();

    expect(countTexts.at(-1)).toBe('16/16');
  });

  it('ignores a tap during the scan', async () => {
    stallCapture();
    await scanFromBubble();

    phone.overlay.emit('onTap');

    expect(phone.screenCapture.requests).toHaveLength(1);
  });

  it.each([
    { cause: 'Cancel', interrupt: () => phone.overlay.emit('onCancelPress') },
    { cause: 'a system stop', interrupt: () => phone.screenCapture.stopFromSystem() },
  ])('shows the toast and the bubble after $cause', async ({ interrupt }) => {
    stallCapture();
    await scanFromBubble();

    interrupt();
    await flushPromises();

    expect(getWindows()).toMatchObject({ pill: null, toast: { text: 'Scan cancelled' } });
    expect(getWindows().bubble).not.toBeNull();
  });

  it('leaves the outcome to the screens when the user has returned to the app', async () => {
    stallCapture();
    await scanFromBubble();

    phone.lifecycle.setForeground(true);
    phone.services.scan.cancel();

    expect(getWindows()).toMatchObject({ pill: null, toast: null });
    expect(getScanStatus()).toBe('cancelled');
  });
});

describe('the result panel', () => {
  it.each([
    { pAi: 0.1, verdict: 'ORGANIC', title: 'ORGANIC', confidence: '80%' },
    { pAi: 0.3, verdict: 'LEANS_ORGANIC', title: 'LEANS ORGANIC', confidence: '40%' },
    { pAi: 0.5, verdict: 'UNCLEAR', title: 'UNCLEAR', confidence: '0%' },
    { pAi: 0.65, verdict: 'LEANS_AI', title: 'LEANS AI', confidence: '30%' },
    { pAi: 0.9, verdict: 'AI_GENERATED', title: 'AI GENERATED', confidence: '80%' },
  ] as const)('shows $title instead of the bubble', async ({ pAi, verdict, title, confidence }) => {
    await launchInBackground(pAi);

    await scanFromBubble();

    expect(getWindows()).toMatchObject({ bubble: null, pill: null });
    expect(getWindows().panel).toMatchObject({
      title,
      titleColor: verdictColors[verdict],
      subtitle: `${confidence} confidence · STANDARD`,
      scalePosition: pAi,
      thumbnail: { uri: 'synthetic:image' },
    });
  });

  it('shows no score for protected playback', async () => {
    phone.screenCapture.screen = { getImage: async () => phone.images.create('black') };

    await scanFromBubble();

    expect(getWindows().panel).toMatchObject({
      title: 'UNSCANNABLE',
      subtitle: 'No score · STANDARD',
      note: 'This content blocks capture',
      scalePosition: null,
    });
  });

  it('explains a failure and offers no full result', async () => {
    stallCapture();
    await scanFromBubble();

    phone.screenCapture.failCapture();
    await flushPromises();

    expect(getWindows().panel).toMatchObject({
      title: 'Couldn’t capture the screen',
      actionLabel: null,
    });
  });

  it('says so when the record could not be saved', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    phone.storage.historyStore.isReachable = false;

    await scanFromBubble();
    warn.mockRestore();

    expect(getWindows().panel?.subtitle).toContain('History unavailable');
  });

  it('dismisses the outcome and restores the bubble when it is closed', async () => {
    await scanFromBubble();

    phone.overlay.emit('onPanelClose');

    expect(getWindows().panel).toBeNull();
    expect(getWindows().bubble).not.toBeNull();
    expect(getScanStatus()).toBe('idle');
  });

  it('opens the app with the outcome on "See full result"', async () => {
    await scanFromBubble();

    phone.overlay.emit('onPanelAction');
    await flushPromises();

    expect(phone.lifecycle.isForeground()).toBe(true);
    expect(getWindows()).toMatchObject({ panel: null, bubble: null });
    expect(getScanStatus()).toBe('completed');
  });

  it('does not return after the app has shown the result', async () => {
    await scanFromBubble();

    phone.lifecycle.setForeground(true);
    phone.lifecycle.setForeground(false);

    expect(getWindows().panel).toBeNull();
  });

  it('never shows the outcome of a share', async () => {
    await scanFromBubble();

    phone.shareIntake.shareLink();
    await flushPromises();

    expect(getWindows().panel).toBeNull();
    expect(getScanStatus()).toBe('failed');
  });
});

describe('a scan started inside the app', () => {
  beforeEach(() => phone.lifecycle.setForeground(true));

  it('moves the app to the background and ends in the panel', async () => {
    phone.services.overlay.scanScreen();
    await grantConsent();

    expect(phone.screenCapture.requests).toMatchObject([{ movesAppToBackground: true }]);
    expect(getWindows().panel?.title).toBe('LEANS AI');
  });

  it('shows the pill after the consent dialog has paused and resumed the app', async () => {
    stallCapture();
    phone.services.overlay.scanScreen();
    phone.lifecycle.setForeground(false);
    await grantConsent();

    phone.lifecycle.setForeground(true);
    phone.lifecycle.setForeground(false);

    expect(getWindows()).toMatchObject({ bubble: null, pill: { countText: '0/16' } });
  });

  it('shows the pill with the eye off', async () => {
    await phone.services.overlay.setEnabled(false);
    stallCapture();

    phone.services.overlay.scanScreen();
    await grantConsent();

    expect(getWindows().pill).not.toBeNull();
    expect(phone.services.overlay.store.getState().isActive).toBe(false);
  });

  it.each([
    { state: 'the eye off', arrange: () => phone.services.overlay.setEnabled(false) },
    { state: 'the permission denied', arrange: () => phone.overlay.setPermission('denied') },
  ])('brings the app back with the outcome, with $state', async ({ arrange }) => {
    await arrange();

    phone.services.overlay.scanScreen();
    await grantConsent();

    expect(phone.lifecycle.isForeground()).toBe(true);
    expect(getScanStatus()).toBe('completed');
    expect(getWindows().appearance).toBeNull();
  });
});
