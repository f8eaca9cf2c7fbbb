import { buildDebit, buildFlag } from '../../test/domainFactories';
import { calculateProtectionScore } from './protectionScore';
import { buildWatchlistItems } from './watchlist';

const calculateScore = (debits, flags = []) =>
  calculateProtectionScore(buildWatchlistItems(debits, flags)).value;

test('there is no score without a debit', () => {
  expect(calculateScore([])).toBeNull();
});

test.each([
  ['an unflagged debit', {}, [], 95],
  ['a flagged debit', {}, [{}], 85],
  ['a debit with two flags', {}, [{}, { type: 'drift' }], 85],
  ['a debit whose flag is dismissed', {}, [{ dismissed: true }], 95],
  ['a debit with a notice', {}, [{ type: 'doubleCharge' }], 95],
  ['a flagged, locked debit', { state: 'locked' }, [{}], 100],
  ['a flagged, disputed debit', { state: 'disputed' }, [{}], 100],
  ['a flagged, cancelled debit', { state: 'cancelled' }, [{}], 100],
  ['a flagged, stopped debit', { nextDate: null }, [{}], 100],
  ['an unflagged seen-once debit', { cadence: null, nextDate: null }, [], 100],
  ['a flagged seen-once debit', { cadence: null, nextDate: null }, [{}], 85],
])('scores %s', (_name, debit, flags, expectedScore) => {
  expect(calculateScore([buildDebit(debit)], flags.map(buildFlag))).toBe(expectedScore);
});

test('the score has a floor of 0', () => {
  expect(calculateScore(Array(21).fill(buildDebit()))).toBe(0);
});
