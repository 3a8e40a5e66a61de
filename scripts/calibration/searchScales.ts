import type { LogitScale } from '@/lib/detection/calibration';
import type { SignalKey } from '@/lib/detection/signalScore';
import { clamp } from '@/lib/detection/statistics';

export type Scales<Key extends SignalKey> = Record<Key, LogitScale>;

/** Every signal keeps its direction, and none turns into a hard 0 or 1. */
const SLOPE_RANGE = { min: 0.25, max: 6 };
const SEARCH_STEPS = [0.4, 0.2, 0.1, 0.05, 0.02];
/** Changes of the log slope and the offset. The diagonal ones follow a verdict limit's edge. */
const DIRECTIONS = [-1, 0, 1]
  .flatMap((logSlopeChange) => [-1, 0, 1].map((offsetChange) => [logSlopeChange, offsetChange]))
  .filter((direction) => direction.some((change) => change !== 0));

/** Moves all signals together, all but the classifier together, and each one alone. */
function listNeighbours<Key extends SignalKey>(scales: Scales<Key>, step: number): Scales<Key>[] {
  const keys = Object.keys(scales) as Key[];
  const keyGroups = [
    keys,
    keys.filter((key) => key !== 'primaryClassifier'),
    ...keys.map((key) => [key]),
  ];
  return keyGroups.flatMap((movedKeys) =>
    DIRECTIONS.map(([logSlopeChange, offsetChange]) => {
      const neighbour = { ...scales };
      for (const key of movedKeys) {
        const slope = scales[key].slope * Math.exp(step * logSlopeChange);
        neighbour[key] = {
          slope: clamp(slope, SLOPE_RANGE.min, SLOPE_RANGE.max),
          offset: scales[key].offset + step * offsetChange,
        };
      }
      return neighbour;
    }),
  );
}

interface SearchOptions<Key extends SignalKey> {
  prior: Scales<Key>;
  /** Scales a penalty on the squared distance from `prior`, so that no few sources decide. */
  priorStrength: number;
  /** Defaults to `prior`. */
  start?: Scales<Key>;
}

/** Minimises `computeLoss` by pattern search. */
export function searchScales<Key extends SignalKey>(
  computeLoss: (scales: Scales<Key>) => number,
  { prior, priorStrength, start = prior }: SearchOptions<Key>,
): Scales<Key> {
  function computePenalisedLoss(scales: Scales<Key>): number {
    let loss = computeLoss(scales);
    for (const key of Object.keys(prior) as Key[]) {
      const slopeDistance = Math.log(scales[key].slope / prior[key].slope);
      loss += priorStrength * (slopeDistance ** 2 + (scales[key].offset - prior[key].offset) ** 2);
    }
    return loss;
  }

  let best = { scales: start, loss: computePenalisedLoss(start) };
  for (const step of SEARCH_STEPS) {
    let previous;
    do {
      previous = best;
      for (const scales of listNeighbours(previous.scales, step)) {
        const loss = computePenalisedLoss(scales);
        if (loss < best.loss) best = { scales, loss };
      }
    } while (best !== previous);
  }
  return best.scales;
}
