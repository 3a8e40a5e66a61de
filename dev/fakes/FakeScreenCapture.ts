import { createStore } from 'zustand/vanilla';

import type { CaptureConsent, CaptureRequest, ScreenCapture } from '@/lib/scan/ScreenCapture';

import { FakeCaptureSession, type ScreenSource } from './FakeCaptureSession';
import type { FakeLifecycle } from './FakeLifecycle';

export type { ScreenSource };

/** With `prompt`, a request stays pending until `grant` or `refuse` is called. */
export type ConsentMode = 'prompt' | 'grant' | 'refuse';

interface FakeScreenCaptureOptions {
  consentMode?: ConsentMode;
  /** When given, a granted request with `movesAppToBackground` moves it to the background. */
  lifecycle?: FakeLifecycle;
}

interface FakeScreenCaptureState {
  pendingConsent: { request: CaptureRequest; resolve(consent: CaptureConsent): void } | null;
  activeSession: FakeCaptureSession | null;
}

export class FakeScreenCapture implements ScreenCapture {
  readonly store = createStore<FakeScreenCaptureState>(() => ({
    pendingConsent: null,
    activeSession: null,
  }));
  /** Every request and every granted session so far, oldest first. */
  readonly requests: CaptureRequest[] = [];
  readonly sessions: FakeCaptureSession[] = [];
  consentMode: ConsentMode;

  private readonly lifecycle?: FakeLifecycle;

  /** A later change of `screen` applies to the next session. */
  constructor(
    public screen: ScreenSource,
    { consentMode = 'prompt', lifecycle }: FakeScreenCaptureOptions = {},
  ) {
    this.consentMode = consentMode;
    this.lifecycle = lifecycle;
  }

  get unreleasedFrameCount(): number {
    return this.sessions.reduce((count, session) => count + session.unreleasedFrameCount, 0);
  }

  requestSession(request: CaptureRequest): Promise<CaptureConsent> {
    this.refuse();
    this.requests.push(request);
    return new Promise((resolve) => {
      this.store.setState({ pendingConsent: { request, resolve } });
      if (this.consentMode === 'grant') this.grant();
      if (this.consentMode === 'refuse') this.refuse();
    });
  }

  /** Has no effect without a pending request, like `refuse`. */
  grant(): void {
    const { pendingConsent } = this.store.getState();
    if (!pendingConsent) return;
    // Android allows one projection at a time.
    this.stopFromSystem();
    const session = new FakeCaptureSession(pendingConsent.request, this.screen, () =>
      this.store.setState({ activeSession: null }),
    );
    this.sessions.push(session);
    this.store.setState({ pendingConsent: null, activeSession: session });
    if (pendingConsent.request.movesAppToBackground) this.lifecycle?.setForeground(false);
    pendingConsent.resolve({ status: 'granted', session });
  }

  refuse(): void {
    const { pendingConsent } = this.store.getState();
    if (!pendingConsent) return;
    this.store.setState({ pendingConsent: null });
    pendingConsent.resolve({ status: 'refused' });
  }

  /** Ends the capture as the screen lock or the status bar chip does. */
  stopFromSystem(): void {
    this.store.getState().activeSession?.stop();
  }

  failCapture(): void {
    this.store.getState().activeSession?.fail();
  }
}
