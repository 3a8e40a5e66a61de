import type { OverlayPermission } from '@/lib/overlay/Overlay';
import type { ScanErrorCode } from '@/lib/scan/ScanError';
import type { Scan } from '@/lib/scan/scanState';
import type { Settings } from '@/lib/settings/settings';

import type { RecordOptions } from './records';

/** What the screenshot script does after the page has loaded. Each value is a visible text. */
export type Step = { press: string } | { swipe: string } | { scrollTo: string };

export interface Scenario {
  settings?: Partial<Settings>;
  permission?: OverlayPermission;
  /** Newest first. */
  history?: RecordOptions[];
  storageFault?: 'slow' | 'unreachable' | 'damagedRow';
  isLocked?: boolean;
  /** Applied after the lock is turned on. */
  securityChange?: 'enrolBiometric' | 'removeBiometrics' | 'removeScreenLock';
  /** How the system prompts end once the app is shown. By default they stay open. */
  promptResult?: 'cancelled';
  lastItem?: RecordOptions;
  /** `completed` and `unsaved` show `lastItem` as the scan's result. */
  scan?: Scan | 'completed' | 'unsaved';
  steps?: Step[];
}

const DAY_MINUTES = 24 * 60;
const HISTORY: RecordOptions[] = [
  { verdict: 'LEANS_AI', ageMinutes: 2 },
  { verdict: 'ORGANIC', source: 'screen', depth: 'QUICK', ageMinutes: 29 },
  { verdict: 'UNSCANNABLE', source: 'screen', depth: 'DEEP', ageMinutes: 51 },
  { verdict: 'AI_GENERATED', source: 'screen', ageMinutes: DAY_MINUTES - 683 },
  { verdict: 'UNCLEAR', ageMinutes: DAY_MINUTES - 529 },
  { verdict: 'LEANS_ORGANIC', source: 'screen', ageMinutes: DAY_MINUTES - 154 },
  { verdict: 'AI_GENERATED', modelVersion: 'older', ageMinutes: 5 * DAY_MINUTES },
];
const LONG_HISTORY = Array.from({ length: 112 }, () => HISTORY[0]);
const PROVENANCE = { declaresAi: true, generator: 'Midjourney' };
const DEEP_SCAN = { source: 'screen', depth: 'DEEP' } as const;

function pressEach(...texts: string[]): Step[] {
  return texts.map((press) => ({ press }));
}

function showResult(lastItem: RecordOptions, steps: Step[] = []): Scenario {
  return { lastItem, scan: 'completed', steps };
}

function showFailure(errorCode: ScanErrorCode, provenance?: typeof PROVENANCE): Scenario {
  return { scan: { status: 'failed', source: 'image', errorCode, provenance } };
}

function showHistory(scenario: Scenario, ...steps: Step[]): Scenario {
  return { history: HISTORY, ...scenario, steps: [{ press: 'History' }, ...steps] };
}

export const SCENARIOS: Record<string, Scenario> = {
  onboarding: { settings: { onboardingDone: false }, permission: 'denied' },
  'onboarding-allowed': {
    settings: { onboardingDone: false },
    steps: [{ scrollTo: 'Lock history' }],
  },
  'onboarding-unsupported': {
    settings: { onboardingDone: false },
    permission: 'unsupported',
    steps: [{ scrollTo: 'Overlay' }],
  },

  home: { settings: { overlayEnabled: true }, lastItem: HISTORY[0] },
  'home-long-verdict': { lastItem: { verdict: 'LEANS_ORGANIC' } },
  'home-from-history': { history: HISTORY.slice(2), steps: [{ scrollTo: 'Scan depth' }] },
  'home-empty-overlay-denied': { permission: 'denied' },
  'home-overlay-unsupported': { permission: 'unsupported' },
  'home-locked': { history: HISTORY, isLocked: true },
  'home-scan-cancelled': { scan: { status: 'cancelled', source: 'image' } },

  scanning: {
    scan: {
      status: 'scanning',
      source: 'image',
      progress: { unit: 'crops', count: 3, total: 5, signalKey: 'noiseResidual' },
    },
  },
  'scanning-start': {
    scan: {
      status: 'scanning',
      source: 'screen',
      progress: { unit: 'frames', count: 0, total: 32, signalKey: null },
    },
  },

  result: showResult({ verdict: 'LEANS_AI' }),
  'result-scrolled': showResult({ verdict: 'LEANS_AI' }, [{ scrollTo: 'Lower right' }]),
  'result-organic': showResult({ verdict: 'ORGANIC' }),
  'result-leans-organic': showResult({ verdict: 'LEANS_ORGANIC' }),
  'result-unclear': showResult({ verdict: 'UNCLEAR' }),
  'result-ai-generated': showResult({ verdict: 'AI_GENERATED', provenance: PROVENANCE }),
  'result-unscannable': showResult({ verdict: 'UNSCANNABLE', ...DEEP_SCAN }),
  'result-low-quality': showResult({ verdict: 'AI_GENERATED', qualityFlag: 'compressed' }),
  'result-provenance-disagrees': showResult({ verdict: 'UNCLEAR', provenance: PROVENANCE }),
  'result-video': showResult({ verdict: 'LEANS_AI', ...DEEP_SCAN, video: [0.64, 0.72, 0.53] }, [
    { scrollTo: 'Lower right' },
  ]),
  'result-paused-video': showResult({ verdict: 'ORGANIC', ...DEEP_SCAN, video: 'noMotion' }),
  'result-unsaved': { lastItem: { verdict: 'ORGANIC' }, scan: 'unsaved' },
  'sheet-certainty': showResult({ verdict: 'LEANS_AI' }, pressEach('How sure is this?')),
  'sheet-signal': showResult({ verdict: 'LEANS_AI' }, pressEach('Sensor noise')),
  'sheet-signal-not-applicable': showResult({ verdict: 'LEANS_AI' }, pressEach('Heartbeat')),

  'failure-unsupported': showFailure('notAnImage'),
  'failure-too-small': showFailure('tooSmall', PROVENANCE),
  'failure-unreadable': showFailure('unreadable'),
  'failure-no-picture': showFailure('noPicture'),
  'failure-engine': showFailure('engineUnavailable'),
  'failure-unexpected': showFailure('unexpected'),
  // An unknown error code makes the screen throw, which reaches the error boundary.
  'failure-render': showFailure('unknown' as ScanErrorCode),

  history: showHistory({}),
  'history-swiped': showHistory({}, { swipe: 'ORGANIC' }),
  'history-result': showHistory({}, { press: 'UNCLEAR' }, { scrollTo: 'Lower right' }),
  'history-clear-all': showHistory({}, { press: 'Clear all' }),
  'history-damaged-row': showHistory({ storageFault: 'damagedRow' }),
  'history-empty': showHistory({ history: [] }),
  'history-loading': showHistory({ storageFault: 'slow' }),
  'history-unavailable': showHistory({ storageFault: 'unreachable' }),
  'history-locked': showHistory({ isLocked: true }),
  'history-credential': showHistory({
    isLocked: true,
    securityChange: 'enrolBiometric',
    promptResult: 'cancelled',
  }),
  'history-key-lost': showHistory({ isLocked: true, securityChange: 'removeScreenLock' }),

  settings: { steps: pressEach('Settings') },
  'settings-unavailable': { storageFault: 'unreachable', steps: pressEach('Settings') },
  'settings-depth': { steps: pressEach('Settings', 'Default depth') },
  'settings-retention': { steps: pressEach('Settings', 'Keep') },
  'settings-lower-retention': {
    history: LONG_HISTORY,
    steps: pressEach('Settings', 'Keep', 'Last 100'),
  },
  'settings-lock': { steps: pressEach('Settings', 'Biometric lock') },
  'settings-no-screen-lock': {
    securityChange: 'removeScreenLock',
    steps: pressEach('Settings', 'Biometric lock'),
  },
  'settings-no-biometric': {
    securityChange: 'removeBiometrics',
    steps: pressEach('Settings', 'Biometric lock'),
  },
  accuracy: { steps: pressEach('Settings', 'Accuracy') },
  licences: { steps: pressEach('Settings', 'Licences') },
};
