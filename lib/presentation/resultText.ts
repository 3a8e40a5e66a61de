import { CROP_COUNT } from '@/lib/detection/crops';
import type { Provenance, ScanRecord, ScanSource } from '@/lib/scan/scanRecord';

import { pointsToAi } from './verdictText';

export const SOURCE_LABELS: Record<ScanSource, string> = { image: 'Image', screen: 'Screen' };

export function getQualityWarning({ qualityFlag, source }: ScanRecord): string | null {
  if (qualityFlag === 'none') return null;
  const subject = source === 'image' ? 'This image' : 'This picture';
  const [problem, advice] =
    qualityFlag === 'lowRes'
      ? ['is low resolution', 'Try a larger copy.']
      : ['is heavily compressed', 'Try the original.'];
  return `${subject} ${problem}, so the verdict can only lean. ${advice}`;
}

/** Android's consent dialog can pause a video, which leaves a DEEP scan with a still picture. */
export function isDeepScanWithoutMotion({ source, depth, signals }: ScanRecord): boolean {
  return (
    source === 'screen' &&
    depth === 'DEEP' &&
    signals.some(({ notApplicableReason }) => notApplicableReason === 'noMotion')
  );
}

/** True when the file declares AI and the verdict does not point to AI. */
export function contradictsProvenance({ provenance, verdict }: ScanRecord): boolean {
  return Boolean(provenance?.declaresAi) && !pointsToAi(verdict);
}

const MAX_GENERATOR_LENGTH = 40;

/** `generator` comes from the file, so it is reduced to one short line. */
export function describeProvenance({ generator }: Provenance): string {
  const characters = [...(generator ?? '').replace(/\s+/g, ' ').trim()];
  const claim = 'This is the file’s own claim and was not verified.';
  if (characters.length === 0) return claim;
  const ellipsis = characters.length > MAX_GENERATOR_LENGTH ? '…' : '';
  return `Tool named: ${characters.slice(0, MAX_GENERATOR_LENGTH).join('')}${ellipsis}. ${claim}`;
}

export function suggestNextStep(record: ScanRecord): string {
  if (isDeepScanWithoutMotion(record)) return 'If this is a video, play it and scan again.';
  if (record.qualityFlag !== 'none') {
    return 'Find the original, or a larger and sharper copy, and scan that.';
  }
  if (record.source === 'image') {
    return 'Find who first published it. A reverse image search often leads to the original.';
  }
  return record.depth === 'DEEP'
    ? 'Find who first published it, and scan another part of the video.'
    : 'For a video, try DEEP. For a picture, find the original file and share it to Askance.';
}

/** For example "Screen · 16 frames · STANDARD · 4.2 s". The depth has no effect on a shared image. */
export function describeScan({ source, depth, framesAnalysed, durationMs }: ScanRecord): string {
  const input = source === 'image' ? `${CROP_COUNT} crops` : `${framesAnalysed} frames · ${depth}`;
  return `${SOURCE_LABELS[source]} · ${input} · ${(durationMs / 1000).toFixed(1)} s`;
}
