import type { ScanErrorCode } from '@/lib/scan/ScanError';

export const SCAN_CANCELLED_TEXT = 'Scan cancelled';
export const HISTORY_UNAVAILABLE_TEXT = 'History unavailable';

export const SCAN_ERROR_TEXTS: Record<ScanErrorCode, { title: string; detail: string }> = {
  unsupportedType: {
    title: 'Unsupported file',
    detail:
      'Askance reads JPEG, PNG and WebP. For anything else, open it and tap the floating eye.',
  },
  notAnImage: {
    title: 'Unsupported file',
    detail: 'To check a link, a post or a video, open it on screen and tap the floating eye.',
  },
  tooLarge: {
    title: 'Unsupported file',
    detail: 'This file is over 30 MB. Share a smaller copy, or open it and tap the floating eye.',
  },
  tooManyPixels: {
    title: 'Unsupported file',
    detail: 'This image is over 250 megapixels. Share a smaller copy.',
  },
  tooSmall: {
    title: 'Image too small',
    detail: 'It needs at least 32 pixels on each side. Try to find a larger copy.',
  },
  empty: {
    title: 'This file is empty',
    detail: 'The other app sent no data. Save the image first, then share it again.',
  },
  unreadable: {
    title: 'Can’t read this image',
    detail: 'The file is damaged or incomplete. Download it again, then share it.',
  },
  noPicture: {
    title: 'No picture found',
    detail: 'Bring a photo or video fully into view, then tap the eye again.',
  },
  captureFailed: {
    title: 'Couldn’t capture the screen',
    detail: 'Android did not deliver the screen. Tap the eye to try again.',
  },
  engineUnavailable: {
    title: 'Detection engine unavailable — reinstall the app',
    detail: 'Askance could not load its detection model, so it gives no verdict.',
  },
  unexpected: {
    title: 'Something went wrong',
    detail: 'The scan stopped and nothing was saved. Please try again.',
  },
};
