import { assignColumn } from './columnAssignment';

const COLUMN_MAP = {
  date: 0,
  description: [1],
  amount: 2,
  debit: null,
  credit: null,
  fee: null,
  direction: null,
  balance: 3,
};

test('takes a column from the role that held it', () => {
  expect(assignColumn(COLUMN_MAP, 'amount', 3)).toMatchObject({ amount: 3, balance: null });
});

test('takes a column out of the description', () => {
  expect(assignColumn(COLUMN_MAP, 'date', 1)).toMatchObject({ date: 1, description: [] });
});

test('appends a column to the description', () => {
  expect(assignColumn(COLUMN_MAP, 'description', 4).description).toEqual([1, 4]);
});

test('removes a column that is already in the description', () => {
  expect(assignColumn(COLUMN_MAP, 'description', 1).description).toEqual([]);
});

test('clears the amount when a split column is chosen', () => {
  expect(assignColumn(COLUMN_MAP, 'debit', 4)).toMatchObject({ amount: null, debit: 4 });
});

test('clears the split columns when the amount is chosen', () => {
  const splitMap = { ...COLUMN_MAP, amount: null, debit: 4, credit: 5 };

  expect(assignColumn(splitMap, 'amount', 2)).toEqual(COLUMN_MAP);
});

test('clears only the given role for a null column', () => {
  expect(assignColumn(COLUMN_MAP, 'debit', null)).toEqual(COLUMN_MAP);
  expect(assignColumn(COLUMN_MAP, 'balance', null)).toEqual({ ...COLUMN_MAP, balance: null });
});
