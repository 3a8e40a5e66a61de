import type { DisplaySource, Point, Rectangle, Size } from '@/lib/detection/image';

/** All lengths in this file are in dp, measured from the top left corner of the display. */
export interface OverlayDisplay extends Size {
  insets: { top: number; right: number; bottom: number; left: number };
}

export type OverlayPermission = 'granted' | 'denied' | 'unsupported';

export interface BubbleLayout {
  diameter: number;
  /** The bubble's centre. */
  position: Point;
  /** The range of the bubble's centre while it is dragged. */
  dragBounds: Rectangle;
  /** While the finger is inside this rectangle, the bubble is drawn to `dismissTarget`. */
  dismissZone: Rectangle;
  dismissTarget: Point;
}

/** Colours are `#RRGGBB`. */
export interface OverlayAppearance {
  colors: Record<
    'card' | 'raised' | 'border' | 'text' | 'secondaryText' | 'mutedText' | 'accent' | 'button',
    string
  >;
  /** The five bands of the verdict scale and its three captions, from organic to AI. */
  scaleColors: string[];
  scaleLabels: string[];
  labels: Record<
    | 'bubble'
    | 'dismissZone'
    | 'hideBubble'
    | 'cancel'
    | 'close'
    | 'notificationTitle'
    | 'notificationText',
    string
  >;
}

export interface ProgressPill {
  fraction: number;
  countText: string;
  signalText: string;
}

export interface ResultPanel {
  title: string;
  titleColor: string;
  subtitle: string | null;
  note: string;
  /** The marker's position on the verdict scale from 0 to 1, or null for no scale. */
  scalePosition: number | null;
  /** The label of the button that opens the full result, or null for no button. */
  actionLabel: string | null;
  thumbnail: DisplaySource | null;
}

export interface OverlayEvents {
  onTap(): void;
  onDrag(event: { position: Point }): void;
  /** `velocity` is in dp per second. */
  onDrop(event: { zone: 'dismiss' | 'screen'; position: Point; velocity: Point }): void;
  onCancelPress(): void;
  onPanelAction(): void;
  onPanelClose(): void;
  onDisplayChange(): void;
  /** The service ended without a `stop` call, for example because the permission was revoked. */
  onStop(): void;
}

/** The windows that Askance draws over other apps. It holds no geometry and no text of its own. */
export interface Overlay {
  getPermission(): OverlayPermission;
  openPermissionSettings(): void;
  getDisplay(): OverlayDisplay;
  /** Starts the foreground service, from the foreground only. Idempotent. Rejects on failure. */
  start(appearance: OverlayAppearance): Promise<void>;
  /** Removes every window and ends the service. */
  stop(): void;
  /** Shows the bubble. A visible bubble springs to the new position. */
  show(layout: BubbleLayout): void;
  hide(): void;
  /** Shows or updates the pill; null removes it. */
  setProgressPill(pill: ProgressPill | null): void;
  /** Shows or replaces the panel; null removes it. */
  setResultPanel(panel: ResultPanel | null): void;
  showToast(text: string): void;
  /** Brings Askance to the foreground. */
  openApp(): void;
  /** Returns the unsubscribe function. */
  addListener<Name extends keyof OverlayEvents>(
    name: Name,
    listener: OverlayEvents[Name],
  ): () => void;
}
