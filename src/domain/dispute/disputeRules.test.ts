import { buildCharge, buildDebit, buildFlag } from '../../../test/domainFactories';
import { getDisputeWindow, suggestDisputedCharge, suggestDisputeReason } from './disputeRules';

test.each([
  ['2027-01-10', 47],
  ['2027-02-26', 0],
  ['2027-02-27', -1],
])('on %s, a debit of 28 December has %i days left', (today, remainingDayCount) => {
  expect(getDisputeWindow(buildDebit(), '2026-12-28', today)).toEqual({
    lastDate: '2027-02-26',
    remainingDayCount,
  });
});

test('a card charge has no countdown', () => {
  expect(getDisputeWindow(buildDebit({ kind: 'card' }), '2026-12-28', '2027-01-10')).toBeNull();
});

test.each([
  ['active', 'naedo', 'notAuthorised'],
  ['active', 'doubleCharge', 'wrongAmountOrDate'],
  ['cancelled', 'chargedAfterCancel', 'contractCancelled'],
  ['disputed', 'chargedAfterCancel', 'alreadyStopped'],
])('the reason for a debit that is %s with %s is %s', (state, type, expectedReason) => {
  expect(suggestDisputeReason(buildDebit({ state }), [buildFlag({ type })])).toBe(expectedReason);
});

test('the suggested charge skips a returned one', () => {
  expect(
    suggestDisputedCharge([buildCharge({ isReturned: true }), buildCharge({ id: 'paid' })], []).id,
  ).toBe('paid');
});

test('the suggested charge is the doubled one', () => {
  const charges = [buildCharge({ date: '2027-01-15' }), buildCharge({ id: 'doubled' })];
  expect(suggestDisputedCharge(charges, [buildFlag({ type: 'doubleCharge' })]).id).toBe('doubled');
});
