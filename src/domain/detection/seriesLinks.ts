import type { Cadence } from '../debit';
import { PERIOD_DAYS } from '../schedule/periods';
import type { ClassifiedTransaction } from './classification';
import {
  countPeriods,
  isAroundDisplacedCharge,
  isEarlyDecemberRun,
  listIntervals,
  removeRepeats,
} from './rhythm';
import {
  MAX_PRICE_CHANGE,
  NEAR_AMOUNT_TOLERANCE,
  getAmountDifference,
  mapAdjacentPairs,
  type Charges,
  type Series,
} from './series';

export type AmountRelation =
  'samePrice' | 'sameRoundAmount' | 'near' | 'similar' | 'changed' | 'unrelated';

/**
 * `steady` and `loose` are one period apart, on and off the day of the charges before. `missed`
 * skips one period, `gap` skips more, and `odd` is out of rhythm.
 */
export type LinkTiming = 'steady' | 'loose' | 'missed' | 'gap' | 'odd';

/** How two consecutive charges of a series compare. */
export interface Link {
  amounts: AmountRelation;
  timing: LinkTiming;
}

/** The difference between two amounts that vary by a few percent around one mean. */
const SIMILAR_AMOUNT_TOLERANCE = 0.15;
/** People choose multiples of R50 for fuel and payments, so these repeat by chance. */
const ROUND_AMOUNT_CENTS = 5000;
/** A billing system keeps to its day within a weekend's posting delay; a habit wanders. */
const MAX_STEADY_DAYS_OFF: Record<Cadence, number> = { weekly: 1, monthly: 4, annual: 7 };
const STEADINESS_CHARGE_COUNT = 3;
/** Three weekdays in seven continue a weekly rhythm by chance, so it must have few gaps. */
const MIN_CONSECUTIVE_SHARE: Record<Cadence, number> = { weekly: 0.8, monthly: 0.5, annual: 0.5 };

function relateAmounts(
  earlier: ClassifiedTransaction,
  later: ClassifiedTransaction,
): AmountRelation {
  const difference = getAmountDifference(earlier.amountCents, later.amountCents);
  if (difference === 0) {
    return later.amountCents % ROUND_AMOUNT_CENTS === 0 ? 'sameRoundAmount' : 'samePrice';
  }
  if (difference <= NEAR_AMOUNT_TOLERANCE) return 'near';
  if (difference <= SIMILAR_AMOUNT_TOLERANCE) return 'similar';
  return difference <= MAX_PRICE_CHANGE ? 'changed' : 'unrelated';
}

function isOnSameDay(dayNumber: number, earlierCharges: Charges, cadence: Cadence): boolean {
  const { mean } = PERIOD_DAYS[cadence];
  return earlierCharges.every((charge) => {
    const elapsedDays = dayNumber - charge.dayNumber;
    const daysOff = Math.abs(elapsedDays - Math.round(elapsedDays / mean) * mean);
    return daysOff <= MAX_STEADY_DAYS_OFF[cadence];
  });
}

export function listLinks(series: Series): Link[] {
  const { cadence } = series;
  const charges = removeRepeats(series.charges, cadence);
  const intervals = listIntervals(charges);
  return mapAdjacentPairs(charges, (earlier, later, index): Link => {
    const amounts = relateAmounts(earlier, later);
    const intervalDays = later.dayNumber - earlier.dayNumber;
    const periodCount = countPeriods(intervalDays, cadence);
    if (periodCount === 1) {
      const history = charges.slice(Math.max(0, index + 1 - STEADINESS_CHARGE_COUNT), index + 1);
      return {
        amounts,
        timing: isOnSameDay(later.dayNumber, history, cadence) ? 'steady' : 'loose',
      };
    }
    if (periodCount === 2) return { amounts, timing: 'missed' };
    if (intervalDays > PERIOD_DAYS[cadence].max * 2) return { amounts, timing: 'gap' };
    const isDisplaced =
      earlier.amountCents === later.amountCents &&
      isAroundDisplacedCharge(intervals, index, cadence);
    const isPaidEarly =
      amounts === 'samePrice' &&
      later.wording.kind !== 'card' &&
      isEarlyDecemberRun(later, intervalDays, cadence);
    return { amounts, timing: isDisplaced || isPaidEarly ? 'loose' : 'odd' };
  });
}

function isConsecutive({ timing }: Link): boolean {
  return timing === 'steady' || timing === 'loose';
}

/** Counts the links in the longest run without a missed or odd period. */
export function countLongestRun(links: readonly Link[]): number {
  let runLength = 0;
  let longestLength = 0;
  for (const link of links) {
    runLength = isConsecutive(link) ? runLength + 1 : 0;
    longestLength = Math.max(longestLength, runLength);
  }
  return longestLength;
}

export function isMostlyConsecutive(series: Series): boolean {
  const links = listLinks(series);
  const consecutiveLinks = links.filter(isConsecutive);
  return consecutiveLinks.length >= links.length * MIN_CONSECUTIVE_SHARE[series.cadence];
}
