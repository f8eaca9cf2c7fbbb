import { buildDebit, buildFlag } from '../../test/domainFactories';
import { listAchievedSealIds } from './seals';

const NO_FACTS = { debits: [], flags: [], disputes: [], importCount: 0, monthCount: 0 };

const buildDebits = (count, state) =>
  Array.from({ length: count }, (_, index) => buildDebit({ id: `debit-${index}`, state }));
const buildFlagFacts = (count, overrides = {}) => ({
  debits: [buildDebit()],
  flags: Array(count).fill(buildFlag(overrides)),
});
const listSeals = (facts) => listAchievedSealIds({ ...NO_FACTS, ...facts });

describe.each([
  ['firstLock', 1, (count) => ({ debits: buildDebits(count, 'locked') })],
  ['watchdog', 1, (count) => buildFlagFacts(count)],
  ['auditor', 3, (count) => ({ importCount: count })],
  [
    'disputer',
    1,
    (count) => ({ disputes: [{ sent: false }, ...Array(count).fill({ sent: true })] }),
  ],
  ['vigilant', 5, (count) => buildFlagFacts(count, { dismissed: true })],
  ['steelResolve', 5, (count) => ({ debits: buildDebits(count, 'cancelled') })],
  ['treasury', 12, (count) => ({ monthCount: count })],
  ['vaultKeeper', 10, (count) => ({ debits: buildDebits(count, 'locked') })],
])('%s', (sealId, threshold, buildFacts) => {
  test(`is not earned at ${threshold - 1}`, () => {
    expect(listSeals(buildFacts(threshold - 1))).not.toContain(sealId);
  });

  test(`is earned at ${threshold}`, () => {
    expect(listSeals(buildFacts(threshold))).toContain(sealId);
  });
});

test('vigilant is not earned while a sixth flag is open', () => {
  const { debits, flags } = buildFlagFacts(5, { dismissed: true });
  expect(listSeals({ debits, flags: [...flags, buildFlag()] })).not.toContain('vigilant');
});

test.each(['locked', 'disputed', 'cancelled'])(
  'the flags of a %s debit count as handled',
  (state) => {
    expect(listSeals({ ...buildFlagFacts(5), debits: [buildDebit({ state })] })).toContain(
      'vigilant',
    );
  },
);

test('notices earn no seal', () => {
  expect(listSeals(buildFlagFacts(5, { type: 'doubleCharge', dismissed: true }))).toEqual([]);
});
