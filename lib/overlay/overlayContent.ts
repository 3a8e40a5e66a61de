import { SCORED_VERDICTS } from '@/lib/detection/verdict';
import { colors, verdictColors } from '@/lib/presentation/colors';
import { HISTORY_UNAVAILABLE_TEXT, SCAN_ERROR_TEXTS } from '@/lib/presentation/scanText';
import { SIGNAL_LABELS } from '@/lib/presentation/signalText';
import {
  formatPercent,
  getScalePosition,
  SCALE_LABELS,
  VERDICT_LABELS,
} from '@/lib/presentation/verdictText';
import type { ScanProgress, Thumbnail } from '@/lib/scan/analysis';
import type { ScanOutcome } from '@/lib/scan/scanState';

import type { OverlayAppearance, ProgressPill, ResultPanel } from './Overlay';

const { card, raised, border, text, secondaryText, mutedText, accent, button } = colors;

export const OVERLAY_APPEARANCE: OverlayAppearance = {
  colors: { card, raised, border, text, secondaryText, mutedText, accent, button },
  scaleColors: SCORED_VERDICTS.map((verdict) => verdictColors[verdict]),
  scaleLabels: SCALE_LABELS,
  labels: {
    bubble: 'Scan the screen',
    dismissZone: 'Drop to hide',
    hideBubble: 'Hide the floating eye',
    cancel: 'Cancel',
    close: 'Close',
    notificationTitle: 'The floating eye is on',
    notificationText: 'Tap the eye to scan the screen. Nothing is captured until you do.',
  },
};

export function createProgressPill({ count, total, signalKey }: ScanProgress): ProgressPill {
  return {
    fraction: count / total,
    countText: `${count}/${total}`,
    signalText: signalKey ? SIGNAL_LABELS[signalKey] : 'Finding the picture',
  };
}

export function createResultPanel(
  outcome: Exclude<ScanOutcome, { status: 'cancelled' }>,
  thumbnail: Thumbnail | null,
): ResultPanel {
  if (outcome.status === 'failed') {
    const { title, detail } = SCAN_ERROR_TEXTS[outcome.errorCode];
    return {
      title,
      titleColor: colors.text,
      subtitle: null,
      note: detail,
      scalePosition: null,
      actionLabel: null,
      thumbnail: null,
    };
  }

  const { verdict, confidence, depth, directionNote } = outcome.record;
  const subtitleParts = [
    confidence === null ? 'No score' : `${formatPercent(confidence)} confidence`,
    depth,
    !outcome.isSaved && HISTORY_UNAVAILABLE_TEXT,
  ];
  return {
    title: VERDICT_LABELS[verdict],
    titleColor: verdictColors[verdict],
    subtitle: subtitleParts.filter(Boolean).join(' · '),
    note: directionNote,
    scalePosition: getScalePosition(outcome.record),
    actionLabel: 'See full result',
    thumbnail: thumbnail?.source ?? null,
  };
}
