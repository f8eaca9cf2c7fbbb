import { buildCharge, buildDebit } from '../../../test/domainFactories';
import { DEFAULT_SETTINGS } from '../settings';
import { composeDisputeLetter, composeDisputeSubject } from './disputeLetter';

const composeLetter = (overrides) =>
  composeDisputeLetter({
    debit: buildDebit(),
    charge: buildCharge(),
    reason: 'notAuthorised',
    isStopRequested: false,
    settings: DEFAULT_SETTINGS,
    ...overrides,
  });

test('a debit order letter has every part', () => {
  const settings = {
    ...DEFAULT_SETTINGS,
    bankId: 'fnb',
    holderName: 'A Holder',
    accountNumber: '62000000001',
  };
  expect(composeLetter({ settings, isStopRequested: true })).toBe(`Dear FNB

I dispute this debit order and ask you to reverse it under the debit order rules. I did not authorise it.

Collector: River Gym
Reference: 40021877
Amount: R299.00
Debit date: 15 December 2026
Account holder: A Holder
Account number: 62000000001

Please also stop future debits from this collector.

Please confirm in writing and give me a reference number.

Yours faithfully
A Holder`);
});

test('missing details leave no empty label', () => {
  expect(composeLetter({})).not.toMatch(/Account|null|\n{3}/);
});

test('a card charge asks for a chargeback', () => {
  expect(composeLetter({ debit: buildDebit({ kind: 'card' }) })).toContain('raise a chargeback');
});

test('the statement line stands in for a missing reference', () => {
  expect(composeLetter({ debit: buildDebit({ reference: null }) })).toContain(
    'Reference: RIVER GYM 40021877',
  );
});

test('a full card number is masked', () => {
  const letter = composeLetter({
    debit: buildDebit({ reference: null }),
    charge: buildCharge({ description: 'SHOP 4111111111111111' }),
  });
  expect(letter).toMatch(/Reference: SHOP \D*1111\n/);
});

test('a line break in a merchant name cannot start a mail header', () => {
  const debit = buildDebit({ merchantName: 'Gym\r\nBcc: a@bank.example' });
  expect(composeDisputeSubject(debit, buildCharge())).not.toMatch(/[\r\n]/);
});
