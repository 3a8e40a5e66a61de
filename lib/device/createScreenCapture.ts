import { Aborted } from '@/lib/detection/abort';
import { ScanError } from '@/lib/scan/ScanError';
import {
  MAX_UNRELEASED_FRAMES,
  type CaptureConsent,
  type ScreenCapture,
} from '@/lib/scan/ScreenCapture';
import { screenCaptureModule, type EndEvent } from '@/modules/screen-capture';

import { BitmapImage } from './BitmapImage';
import { DeviceCaptureSession } from './DeviceCaptureSession';

const NOTIFICATION = {
  notificationTitle: 'Scanning the screen',
  notificationText: 'Checked on this phone, never stored.',
};

interface SessionRequest {
  session: DeviceCaptureSession;
  /** These two settle the consent promise, so only the first call has an effect. */
  resolve(consent: CaptureConsent): void;
  reject(error: Error): void;
}

function endSession({ session, resolve, reject }: SessionRequest, event: EndEvent): void {
  if (event.reason === 'completed') {
    session.complete();
  } else if (event.reason === 'stopped') {
    session.abort(new Aborted(event.message));
    resolve({ status: 'refused' });
  } else {
    const error = new ScanError('captureFailed', event.message);
    session.abort(error);
    reject(error);
  }
}

/** Routes the native module's events to the latest session, and drops those of earlier ones. */
export function createScreenCapture(): ScreenCapture {
  let latestRequest: SessionRequest | null = null;

  function findRequest(sessionId: number): SessionRequest | null {
    return latestRequest?.session.id === sessionId ? latestRequest : null;
  }

  screenCaptureModule.addListener('onConsent', ({ sessionId, status }) => {
    const request = findRequest(sessionId);
    request?.resolve(status === 'granted' ? { status, session: request.session } : { status });
  });
  screenCaptureModule.addListener('onFrame', (event) => {
    const request = findRequest(event.sessionId);
    if (request) request.session.addFrame(event);
    else new BitmapImage(event.bitmap).release();
  });
  screenCaptureModule.addListener('onSample', (event) => {
    findRequest(event.sessionId)?.session.addSample(event);
  });
  screenCaptureModule.addListener('onEnd', (event) => {
    const request = findRequest(event.sessionId);
    if (request) endSession(request, event);
  });

  return {
    requestSession: (captureRequest) =>
      new Promise((resolve, reject) => {
        latestRequest?.session.stop();
        latestRequest?.resolve({ status: 'refused' });
        const session = new DeviceCaptureSession((latestRequest?.session.id ?? 0) + 1);
        latestRequest = { session, resolve, reject };
        screenCaptureModule.startSession(session.id, {
          ...captureRequest,
          ...NOTIFICATION,
          maxUnreleasedFrames: MAX_UNRELEASED_FRAMES,
        });
      }),
  };
}
