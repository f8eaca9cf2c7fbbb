import type { Cadence } from '../debit';
import { PERIOD_DAYS } from '../schedule/periods';
import type { ClassifiedTransaction } from './classification';
import { countPeriods } from './rhythm';
import { getAmountDifference, type Charges, type Series } from './series';

export interface ChainRule {
  cadence: Cadence;
  /** The largest `getAmountDifference` between consecutive charges. */
  amountTolerance: number;
  /** The most periods between consecutive charges: 2 allows one missed period. */
  maxPeriodCount: number;
}

/** Bounds the search for one successor, which keeps chaining linear in the charge count. */
const MAX_LOOKAHEAD_COUNT = 40;
/** One day off the rhythm weighs as much as an amount that differs by this fraction. */
const COST_PER_DAY_OFF = 0.01;
const COST_PER_PERIOD = 2;

/** Returns the index of the unchained charge that best follows `charges[index]`, or -1. */
function findSuccessorIndex(
  charges: Charges,
  index: number,
  isChained: readonly boolean[],
  { cadence, amountTolerance, maxPeriodCount }: ChainRule,
): number {
  const { dayNumber, amountCents } = charges[index] as ClassifiedTransaction;
  const period = PERIOD_DAYS[cadence];
  const endIndex = Math.min(charges.length, index + 1 + MAX_LOOKAHEAD_COUNT);
  let maxIntervalDays = period.max * maxPeriodCount;
  let bestIndex = -1;
  let bestCost = Infinity;
  for (let candidateIndex = index + 1; candidateIndex < endIndex; candidateIndex += 1) {
    const candidate = charges[candidateIndex] as ClassifiedTransaction;
    const intervalDays = candidate.dayNumber - dayNumber;
    if (intervalDays > maxIntervalDays) break;
    if (intervalDays < period.min || isChained[candidateIndex]) continue;
    const amountDifference = getAmountDifference(amountCents, candidate.amountCents);
    const periodCount =
      amountDifference > amountTolerance ? 0 : countPeriods(intervalDays, cadence);
    if (periodCount === 0) continue;
    const daysOff = Math.abs(intervalDays - periodCount * period.mean);
    const cost = periodCount * COST_PER_PERIOD + amountDifference + daysOff * COST_PER_DAY_OFF;
    if (cost < bestCost) {
      bestIndex = candidateIndex;
      bestCost = cost;
      maxIntervalDays = period.max * periodCount;
    }
  }
  return bestIndex;
}

/** Links `charges` greedily into disjoint chains of two or more that follow `rule`. */
export function buildChains(charges: Charges, rule: ChainRule): Series[] {
  const isChained = charges.map(() => false);
  const chains: Series[] = [];
  for (let startIndex = 0; startIndex < charges.length - 1; startIndex += 1) {
    if (isChained[startIndex]) continue;
    const chainCharges: ClassifiedTransaction[] = [];
    for (let index = startIndex; index !== -1;) {
      isChained[index] = true;
      chainCharges.push(charges[index] as ClassifiedTransaction);
      index = findSuccessorIndex(charges, index, isChained, rule);
    }
    if (chainCharges.length > 1) chains.push({ cadence: rule.cadence, charges: chainCharges });
  }
  return chains;
}
