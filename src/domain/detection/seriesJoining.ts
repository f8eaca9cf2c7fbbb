import { PERIOD_DAYS } from '../schedule/periods';
import type { ClassifiedTransaction } from './classification';
import { readsAsDebitOrder } from './references';
import { MAX_REPEAT_DAYS, countPeriods } from './rhythm';
import {
  MAX_PRICE_CHANGE,
  MAX_UNNAMED_PRICE_CHANGE,
  compareTransactions,
  getAmountDifference,
  getFirstItem,
  getLastItem,
  type Charges,
  type Series,
} from './series';
import { isReadableName } from './wording';

/** A series continues at a new price after at most one missed period. */
const MAX_JOIN_PERIODS = 2;
/** A card can be billed twice by mistake, but a later charge at its price is a purchase. */
const MAX_CARD_DOUBLE_DAYS = 3;
/** Among more unrelated charges per series charge, one fits a new price by chance. */
const MAX_PURCHASES_PER_CHARGE = 2;
/** Bounds the search, which compares every series with every other and with each loose charge. */
const MAX_SERIES_COUNT = 50;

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

function isContinuation(earlier: Series, later: Series, references: StableReferences): boolean {
  const lastCharge = getLastItem(earlier.charges);
  const firstCharge = getFirstItem(later.charges);
  const intervalDays = firstCharge.dayNumber - lastCharge.dayNumber;
  if (earlier.cadence !== later.cadence || intervalDays <= 0) return false;
  const periodCount = countPeriods(intervalDays, earlier.cadence);
  if (periodCount >= 1 && periodCount <= MAX_JOIN_PERIODS) {
    return isSameContract(lastCharge, firstCharge, references, MAX_PRICE_CHANGE);
  }
  // After a pause or a new billing day, only the full name shows that it is the same debit.
  return (
    intervalDays > MAX_REPEAT_DAYS[earlier.cadence] &&
    lastCharge.normalizedKey === firstCharge.normalizedKey &&
    isSameContract(lastCharge, firstCharge, references, MAX_PRICE_CHANGE)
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

function findNearestCharge(charges: Charges, dayNumber: number): ClassifiedTransaction {
  let lowIndex = 0;
  let highIndex = charges.length - 1;
  const getDayNumber = (index: number): number => charges[index]?.dayNumber ?? dayNumber;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const isNearerToLater =
      dayNumber - getDayNumber(middleIndex) >= getDayNumber(middleIndex + 1) - dayNumber;
    if (isNearerToLater) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return charges[lowIndex] as ClassifiedTransaction;
}

/** Returns whether `charge` is a double or an odd period of `series`. */
function belongsToSeries(
  charge: ClassifiedTransaction,
  { charges, cadence }: Series,
  amountTolerance: number,
  references: StableReferences,
): boolean {
  const member = findNearestCharge(charges, charge.dayNumber);
  const distanceDays = Math.abs(charge.dayNumber - member.dayNumber);
  const periodCount = countPeriods(distanceDays, cadence);
  if (periodCount === 1) return isSameContract(member, charge, references, amountTolerance);

  const reference = references.get(member);
  const isOtherContract = reference !== undefined && !charge.codes.includes(reference);
  if (isOtherContract || charge.amountCents !== member.amountCents) return false;

  const isDouble = distanceDays <= MAX_CARD_DOUBLE_DAYS;
  const isOffSchedule =
    distanceDays <= PERIOD_DAYS[cadence].max * MAX_JOIN_PERIODS &&
    (readsAsDebitOrder(charge) || distanceDays > MAX_REPEAT_DAYS[cadence]);
  return isDouble || isOffSchedule;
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
  const extendedList = joinContinuations(seriesList, references).map((series) => {
    const isBusy = looseCharges.length > series.charges.length * MAX_PURCHASES_PER_CHARGE;
    const amountTolerance = isBusy ? 0 : MAX_PRICE_CHANGE;
    const addedCharges = [...remainingCharges].filter((charge) =>
      belongsToSeries(charge, series, amountTolerance, references),
    );
    addedCharges.forEach((charge) => remainingCharges.delete(charge));
    return addCharges(series, addedCharges);
  });
  return joinContinuations(extendedList, references);
}
