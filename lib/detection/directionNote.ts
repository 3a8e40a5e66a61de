import type { SignalScore } from './signalScore';
import { getVerdict, type QualityFlag, type ScoredVerdict } from './verdict';

export const UNSCANNABLE_NOTE = 'This content blocks capture';

const DIRECTION_NOTES: Record<Exclude<ScoredVerdict, 'UNCLEAR'>, string> = {
  ORGANIC: 'Evidence points strongly to an organic source',
  LEANS_ORGANIC: 'Evidence leans organic',
  LEANS_AI: 'Evidence leans synthetic',
  AI_GENERATED: 'Evidence points strongly to a synthetic source',
};

/** Signals disagree when at least one is in each of the outer verdict bands. */
function explainUnclear(signals: SignalScore[]): string {
  const bands = signals.map(({ score }) => (score === null ? null : getVerdict(score)));
  return bands.includes('ORGANIC') && bands.includes('AI_GENERATED')
    ? 'The signals point in opposite directions'
    : 'Too little evidence either way';
}

export function getDirectionNote(
  verdict: ScoredVerdict,
  qualityFlag: QualityFlag,
  signals: SignalScore[],
): string {
  const direction = verdict === 'UNCLEAR' ? explainUnclear(signals) : DIRECTION_NOTES[verdict];
  return qualityFlag === 'none' ? direction : `${direction}; low-quality source`;
}
