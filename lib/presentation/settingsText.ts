import type { ChangeOutcome, LockSupport } from '@/lib/history/HistoryController';
import { DEPTH_PROFILES, type Depth } from '@/lib/scan/depth';
import type { Retention } from '@/lib/settings/settings';

export const DEPTH_PURPOSES: Record<Depth, string> = {
  QUICK: 'A fast first look at the screen.',
  STANDARD: 'Right for most photos and posts.',
  DEEP: 'For video: adds heartbeat, texture motion and blinking.',
};

export function describeDepth(depth: Depth): string {
  const { frameCount, durationMs } = DEPTH_PROFILES[depth];
  return `${frameCount} frames · ${durationMs / 1000} s`;
}

export const RETENTION_TEXTS: Record<Retention, { title: string; description: string }> = {
  100: { title: 'Last 100', description: 'For occasional checks' },
  500: { title: 'Last 500', description: 'For regular checking' },
  all: { title: 'All', description: 'Until you delete them' },
};

export function describeOlderResults(recordCount: number): string {
  return `${recordCount.toLocaleString('en')} older ${recordCount === 1 ? 'result' : 'results'}`;
}

export const CHANGE_FAILURE_TEXTS: Record<Exclude<ChangeOutcome, 'changed'>, string> = {
  authenticationFailed: 'Couldn’t confirm it’s you. Nothing changed.',
  storageFailed: 'Couldn’t save that change. Try again.',
};

export const LOCK_REQUIREMENT_TEXTS: Record<
  Exclude<LockSupport, 'supported'>,
  { title: string; detail: string }
> = {
  noScreenLock: {
    title: 'Set a screen lock first',
    detail:
      'This phone has no PIN, pattern or password. Add one and a fingerprint in Android’s security settings, then come back.',
  },
  noStrongBiometric: {
    title: 'Add a fingerprint first',
    detail:
      'The lock needs a fingerprint, or a face unlock that Android rates as secure. Add one in Android’s security settings, then come back.',
  },
};
