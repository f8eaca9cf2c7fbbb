import { buildDebit, buildFlag } from '../../test/domainFactories';
import { buildWatchlistItems, filterWatchlist, groupIntoSections } from './watchlist';

const listSortedIds = (debits, flags) =>
  groupIntoSections(buildWatchlistItems(debits, flags)).flatMap(({ items }) =>
    items.map(({ debit }) => debit.id),
  );

test.each([
  ['comingUp', {}, null],
  ['needsLook', {}, 'naedo'],
  ['noSchedule', { cadence: null, nextDate: null }, null],
  ['vault', { state: 'locked' }, 'naedo'],
  ['needsLook', { state: 'locked' }, 'priceChange'],
  ['disputed', { state: 'disputed' }, 'doubleCharge'],
  ['needsLook', { state: 'disputed' }, 'chargedAfterCancel'],
  ['ended', { state: 'cancelled' }, null],
  ['ended', { nextDate: null }, 'inactiveSeries'],
])('the section is %s for a debit with %j and flag %s', (expectedId, debit, type) => {
  const items = buildWatchlistItems([buildDebit(debit)], type ? [buildFlag({ type })] : []);
  expect(groupIntoSections(items)).toMatchObject([{ id: expectedId }]);
});

test('a charge after a cancellation goes to the top', () => {
  const debits = [buildDebit({ id: 'loan' }), buildDebit({ id: 'gym', state: 'cancelled' })];
  const flags = [
    buildFlag({ debitId: 'loan' }),
    buildFlag({ debitId: 'gym', type: 'chargedAfterCancel' }),
  ];
  expect(listSortedIds(debits, flags)).toEqual(['gym', 'loan']);
});

test('of two equal flags, the one about the newer charge goes first', () => {
  const debits = [buildDebit({ id: 'old' }), buildDebit({ id: 'new' })];
  const flags = [
    buildFlag({ debitId: 'old', chargeDate: '2026-01-26' }),
    buildFlag({ debitId: 'new' }),
  ];
  expect(listSortedIds(debits, flags)).toEqual(['new', 'old']);
});

test('a first charge of months ago goes below a recent price change', () => {
  const debits = [buildDebit({ id: 'old' }), buildDebit({ id: 'changed' })];
  const flags = [
    buildFlag({ debitId: 'old', type: 'postPaydayFirst', chargeDate: '2026-01-26' }),
    buildFlag({ debitId: 'changed', type: 'priceChange' }),
  ];
  expect(listSortedIds(debits, flags)).toEqual(['changed', 'old']);
});

test('unflagged debits are ordered by next date', () => {
  expect(
    listSortedIds(
      [buildDebit({ id: 'later', nextDate: '2027-02-01' }), buildDebit({ id: 'sooner' })],
      [],
    ),
  ).toEqual(['sooner', 'later']);
});

test('the Flagged filter leaves out a debit with only a notice', () => {
  expect(
    filterWatchlist(
      buildWatchlistItems([buildDebit()], [buildFlag({ type: 'doubleCharge' })]),
      'flagged',
    ),
  ).toEqual([]);
});
