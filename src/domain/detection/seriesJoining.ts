import { getFirstItem, getLastItem } from '../collections';
import { PERIOD_DAYS } from '../schedule/periods';
import type { ClassifiedTransaction } from './classification';
import { isCollection } from './references';
import { MAX_DOUBLE_CHARGE_DAYS, MAX_REPEAT_DAYS, countPeriods } from './rhythm';
import {
  MAX_PRICE_CHANGE,
  MAX_UNNAMED_PRICE_CHANGE,
  NEAR_AMOUNT_TOLERANCE,
  compareTransactions,
  findNearestIndex,
  getAmountDifference,
  type Charges,
  type Series,
} from './series';
import { isReadableName } from './wording';

/** A series continues at a new price after at most one missed period. */
const MAX_JOIN_PERIODS = 2;
/** Among more unrelated charges per series charge, one fits a new price by chance. */
const MAX_PURCHASES_PER_CHARGE = 2;
/** Bounds the search, which compares every series with every other and with each loose charge. */
const MAX_SERIES_COUNT = 50;
const MAX_ABSORBED_COUNT = 50;

type StableReferences = ReadonlyMap<ClassifiedTransaction, string>;

/** Returns whether two charges can belong to one contract, judged by reference and amount. */
function isSameContract(
  member: ClassifiedTransaction,
  candidate: ClassifiedTransaction,
  references: StableReferences,
  amountTolerance: number,
): boolean {
  const difference = getAmountDifference(member.amountCents, candidate.amountCents);
  const reference = references.get(member);
  const hasName = isReadableName(member.normalizedKey);
  if (reference !== undefined && candidate.reference !== null) {
    // A renumbered contract keeps its name and its exact amount.
    if (!candidate.codes.includes(reference)) return hasName && difference === 0;
  }
  return (
    difference <= (hasName ? amountTolerance : Math.min(amountTolerance, MAX_UNNAMED_PRICE_CHANGE))
  );
}

function findNearestCharge(charges: Charges, dayNumber: number): ClassifiedTransaction {
  return charges[findNearestIndex(charges, dayNumber)] as ClassifiedTransaction;
}

/** Returns whether `later` follows `earlier`, or fills its gaps, as the same debit. */
function isContinuation(earlier: Series, later: Series, references: StableReferences): boolean {
  const { cadence } = earlier;
  if (later.cadence !== cadence) return false;
  const getDistanceDays = ({ dayNumber }: ClassifiedTransaction): number =>
    Math.abs(dayNumber - findNearestCharge(earlier.charges, dayNumber).dayNumber);
  const sharesPeriod = (charge: ClassifiedTransaction): boolean =>
    getDistanceDays(charge) <= PERIOD_DAYS[cadence].mean / 2 + 1;
  if (later.charges.some(sharesPeriod)) return false;

  const firstCharge = getFirstItem(later.charges);
  const member = findNearestCharge(earlier.charges, firstCharge.dayNumber);
  const periodCount = countPeriods(getDistanceDays(firstCharge), cadence);
  const isInRhythm = periodCount >= 1 && periodCount <= MAX_JOIN_PERIODS;
  // After a pause or a new billing day, only the full name shows that it is the same debit.
  return (
    (isInRhythm || member.normalizedKey === firstCharge.normalizedKey) &&
    isSameContract(member, firstCharge, references, MAX_PRICE_CHANGE)
  );
}

function addCharges(series: Series, charges: Charges): Series {
  return { ...series, charges: [...series.charges, ...charges].sort(compareTransactions) };
}

/** Joins each series to the earlier one that it continues, preferring the nearest amount. */
function joinContinuations(seriesList: readonly Series[], references: StableReferences): Series[] {
  const joinedList: Series[] = [];
  const orderedList = [...seriesList].sort((left, right) =>
    compareTransactions(getFirstItem(left.charges), getFirstItem(right.charges)),
  );
  for (const series of orderedList) {
    const { amountCents } = getFirstItem(series.charges);
    const getDistance = ({ charges }: Series): number =>
      getAmountDifference(getLastItem(charges).amountCents, amountCents);
    const [predecessor] = joinedList
      .filter((earlier) => isContinuation(earlier, series, references))
      .sort((left, right) => getDistance(left) - getDistance(right));
    if (!predecessor) joinedList.push(series);
    else joinedList[joinedList.indexOf(predecessor)] = addCharges(predecessor, series.charges);
  }
  return joinedList;
}

/** Returns whether `charge` is a double or an odd period of `series`. */
function belongsToSeries(
  charge: ClassifiedTransaction,
  { charges, cadence }: Series,
  isBusyMerchant: boolean,
  references: StableReferences,
): boolean {
  const member = findNearestCharge(charges, charge.dayNumber);
  const distanceDays = Math.abs(charge.dayNumber - member.dayNumber);
  const periodCount = countPeriods(distanceDays, cadence);
  const isInRhythm = periodCount >= 1 && periodCount <= MAX_JOIN_PERIODS;
  if (isInRhythm && isSameContract(member, charge, references, 0)) return true;
  if (isInRhythm && !isBusyMerchant) {
    const isNewPrice = periodCount === 1 && charge.normalizedKey === member.normalizedKey;
    const tolerance = isNewPrice ? MAX_PRICE_CHANGE : NEAR_AMOUNT_TOLERANCE;
    return isSameContract(member, charge, references, tolerance);
  }

  const reference = references.get(member);
  const isOtherContract = reference !== undefined && !charge.codes.includes(reference);
  if (isOtherContract || charge.amountCents !== member.amountCents) return false;
  const isDouble = distanceDays <= MAX_DOUBLE_CHARGE_DAYS;
  const isOffSchedule =
    distanceDays <= PERIOD_DAYS[cadence].max * MAX_JOIN_PERIODS &&
    (isCollection(charge) || distanceDays > MAX_REPEAT_DAYS[cadence]);
  return isDouble || isOffSchedule;
}

/** Moves the `looseCharges` that belong to `series` into it, the nearest amounts first. */
function absorbCharges(
  series: Series,
  looseCharges: Set<ClassifiedTransaction>,
  references: StableReferences,
): Series {
  const isBusyMerchant = looseCharges.size > series.charges.length * MAX_PURCHASES_PER_CHARGE;
  const getDifference = ({ dayNumber, amountCents }: ClassifiedTransaction): number =>
    getAmountDifference(findNearestCharge(series.charges, dayNumber).amountCents, amountCents);
  const candidates = [...looseCharges]
    .filter((charge) => belongsToSeries(charge, series, isBusyMerchant, references))
    .sort((left, right) => getDifference(left) - getDifference(right))
    .slice(0, MAX_ABSORBED_COUNT);
  let extendedSeries = series;
  for (const charge of candidates) {
    // An earlier candidate may have taken this one's period.
    if (!belongsToSeries(charge, extendedSeries, isBusyMerchant, references)) continue;
    extendedSeries = addCharges(extendedSeries, [charge]);
    looseCharges.delete(charge);
  }
  return extendedSeries;
}

/**
 * Completes one merchant's series: a price change or a renamed tail joins two of them, and each of
 * `looseCharges` joins the first series that it fits.
 */
export function completeSeries(
  seriesList: readonly Series[],
  looseCharges: Charges,
  references: StableReferences,
): readonly Series[] {
  if (seriesList.length === 0 || seriesList.length > MAX_SERIES_COUNT) return seriesList;
  const remainingCharges = new Set(looseCharges);
  const extendedList = joinContinuations(seriesList, references).map((series) =>
    absorbCharges(series, remainingCharges, references),
  );
  return joinContinuations(extendedList, references);
}
