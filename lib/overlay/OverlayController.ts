import type { Point } from '@/lib/detection/image';
import type { ReadonlyStore } from '@/lib/store';

import type { OverlayPermission } from './Overlay';

export interface OverlayState {
  permission: OverlayPermission;
  /** The value of the "Floating eye" switches: true only while the eye can really be shown. */
  isActive: boolean;
}

export interface OverlayController {
  readonly store: ReadonlyStore<OverlayState>;
  /** Without the permission, enabling opens the system setting and completes on return. */
  setEnabled(isEnabled: boolean): Promise<void>;
  openPermissionSettings(): void;
  /** Stores the bubble's position, as the fractions `overlayX` and `overlayY`. */
  savePosition(fraction: Point): void;
  /** Starts a screen scan at the current depth: the bubble's tap, and "Scan again". */
  scanScreen(): void;
}
