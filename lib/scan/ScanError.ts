import type { Provenance } from './scanRecord';

export type ScanErrorCode =
  | 'unsupportedType' // a file that is not a JPEG, PNG or WebP
  | 'notAnImage' // a link, text or video
  | 'tooLarge' // over MAX_FILE_BYTES
  | 'tooManyPixels'
  | 'tooSmall'
  | 'empty'
  | 'unreadable' // truncated, corrupt or not accessible
  | 'noPicture' // the screen shows no picture or video
  | 'captureFailed'
  | 'engineUnavailable'
  | 'unexpected';

/** An anticipated reason for which a scan ends without a record. */
export class ScanError extends Error {
  override name = 'ScanError';
  readonly code: ScanErrorCode;
  readonly provenance?: Provenance;

  constructor(
    code: ScanErrorCode,
    message: string,
    options: { cause?: unknown; provenance?: Provenance } = {},
  ) {
    super(message, { cause: options.cause });
    this.code = code;
    this.provenance = options.provenance;
  }
}
