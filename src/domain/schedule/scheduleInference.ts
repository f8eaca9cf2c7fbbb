import { SHIFT_RULES, type Cadence, type DebitKind, type ShiftRule } from '../debit';
import { applyShiftRule } from './businessDays';
import { getDayOfMonth, getIsoWeekday, getMonth } from './dayNumbers';
import { findNearestPeriodIndex, getDueDayNumber, isEarlyDecember, type Schedule } from './periods';

const MAX_REPLAYED_CHARGES = 14;
/** Candidate due days come from this many of the latest charges. */
const CANDIDATE_CHARGE_COUNT = 3;
/** The longest run of closed days, Good Friday to Family Day. */
const MAX_SHIFT_DAYS = 4;
const LAST_DAY_OF_MONTH = 31;

/** Each charge weighs this much of the one after it, so that a new due day takes over. */
const RECENCY_DECAY = 0.88;
/** A charge in early December may have been brought forward, so it says less. */
const EARLY_DECEMBER_WEIGHT = 0.5;

// A charge off its expected day costs 1 or more. The costs below only break ties.
const COST_PER_DAY_OFF = 0.25;
const SHIFTED_CHARGE_COST = 0.001;
const UNCOMMON_DUE_DAY_COST = 0.02;
const COMMON_DUE_DAY_COSTS: Record<number, number> = { 1: 0, 25: 0, 15: 0.01, 31: 0.01 };
const SHIFT_RULE_COSTS: Record<ShiftRule, number> = {
  nextBusinessDay: 0,
  previousBusinessDay: 0.05,
  runsOnSaturday: 0.06,
  runsOnAnyDay: 0.07,
};

interface WeightedCharge {
  dayNumber: number;
  weight: number;
}

function weighCharges(dayNumbers: readonly number[]): WeightedCharge[] {
  return dayNumbers.map((dayNumber, index) => {
    const recency = RECENCY_DECAY ** (dayNumbers.length - 1 - index);
    return {
      dayNumber,
      weight: recency * (isEarlyDecember(dayNumber) ? EARLY_DECEMBER_WEIGHT : 1),
    };
  });
}

function createSchedule(cadence: Cadence, dueDayNumber: number): Schedule {
  return {
    cadence,
    dueDay: cadence === 'weekly' ? getIsoWeekday(dueDayNumber) : getDayOfMonth(dueDayNumber),
    dueMonth: cadence === 'annual' ? getMonth(dueDayNumber) : null,
    shiftRule: 'nextBusinessDay',
  };
}

/** Lists the distinct due days from which one of the latest charges can have been shifted. */
function listCandidates(cadence: Cadence, dayNumbers: readonly number[]): Schedule[] {
  const candidates = new Map<string, Schedule>();
  const addCandidate = (schedule: Schedule): void => {
    candidates.set(`${schedule.dueMonth}-${schedule.dueDay}`, schedule);
  };
  for (const dayNumber of dayNumbers.slice(-CANDIDATE_CHARGE_COUNT)) {
    for (let offset = -MAX_SHIFT_DAYS; offset <= MAX_SHIFT_DAYS; offset += 1) {
      const schedule = createSchedule(cadence, dayNumber + offset);
      addCandidate(schedule);
      const isMonthEnd = getDayOfMonth(dayNumber + offset + 1) === 1;
      if (cadence === 'monthly' && isMonthEnd) {
        addCandidate({ ...schedule, dueDay: LAST_DAY_OF_MONTH });
      }
    }
  }
  return [...candidates.values()];
}

/** Replays `charges` under `schedule`, and stops early once the cost reaches `costLimit`. */
function calculateCost(
  schedule: Schedule,
  charges: readonly WeightedCharge[],
  costLimit: number,
): number {
  let cost = SHIFT_RULE_COSTS[schedule.shiftRule];
  if (schedule.cadence === 'monthly') {
    cost += COMMON_DUE_DAY_COSTS[schedule.dueDay] ?? UNCOMMON_DUE_DAY_COST;
  }
  for (const { dayNumber, weight } of charges) {
    if (cost >= costLimit) break;
    const dueDayNumber = getDueDayNumber(schedule, findNearestPeriodIndex(schedule, dayNumber));
    const daysOff = Math.abs(dayNumber - applyShiftRule(dueDayNumber, schedule.shiftRule));
    if (daysOff > 0) cost += weight * (1 + COST_PER_DAY_OFF * Math.min(daysOff, MAX_SHIFT_DAYS));
    else if (dayNumber !== dueDayNumber) cost += SHIFTED_CHARGE_COST;
  }
  return cost;
}

/**
 * Returns the due day and shift rule that best explain `dayNumbers`, which holds one charge per
 * period in ascending order and is not empty.
 */
export function inferSchedule(
  cadence: Cadence,
  dayNumbers: readonly number[],
  kind: DebitKind,
): Schedule {
  const charges = weighCharges(dayNumbers.slice(-MAX_REPLAYED_CHARGES)).reverse();
  const candidates = listCandidates(cadence, dayNumbers);
  let best = { schedule: createSchedule(cadence, charges[0]?.dayNumber ?? 0), cost: Infinity };
  // The debit order system is closed on Sundays and public holidays.
  const shiftRules = SHIFT_RULES.filter((rule) => kind !== 'debitOrder' || rule !== 'runsOnAnyDay');
  for (const shiftRule of shiftRules) {
    for (const candidate of candidates) {
      const schedule = { ...candidate, shiftRule };
      const cost = calculateCost(schedule, charges, best.cost);
      if (cost < best.cost) best = { schedule, cost };
    }
  }
  return best.schedule;
}
