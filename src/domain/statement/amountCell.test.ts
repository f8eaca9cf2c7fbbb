import { BLANK_AMOUNT, detectDecimalSeparator, parseAmountCell } from './amountCell';

test.each([
  ['19.99', 1999, 'none'],
  ['-42.5', 4250, 'minus'],
  ['+7', 700, 'plus'],
  ['-.50', 50, 'minus'],
  ['(310.00)', 31000, 'minus'],
  ['(R310.00)', 31000, 'minus'],
  ['310.00-', 31000, 'minus'],
  ['\u2212310,4', 31040, 'minus'],
  ['310.00 DR', 31000, 'debit'],
  ['Dr 310', 31000, 'debit'],
  ['310,00 Dt', 31000, 'debit'],
  ['1,310.00Cr', 131000, 'credit'],
  ['-R8 500,00', 850000, 'minus'],
  ['R-917,50', 91750, 'minus'],
  ['ZAR 12.00', 1200, 'none'],
  ['1\u00A0234\u00A0567,89', 123456789, 'none'],
  ['1.234,50', 123450, 'none'],
  ['1,234', 123400, 'none'],
  ['12.5000', 1250, 'none'],
  ['-110.699999999997', 11070, 'minus'],
  ['-1.6157E+02', 16157, 'minus'],
  ['１２.５０', 1250, 'none'],
])('reads %s', (text, magnitudeCents, marker) => {
  expect(parseAmountCell(text)).toEqual({ magnitudeCents, marker });
});

test.each(['', '-', 'R -', '–'])('reads "%s" as blank', (text) => {
  expect(parseAmountCell(text)).toBe(BLANK_AMOUNT);
});

test.each([
  'n/a',
  'about 12',
  '$12.00',
  '1,23.00',
  '12.345',
  '1.2.3',
  '12:30',
  '2026-06-01',
  '-5 CR',
  '6.2E+10',
  '4012888888881881',
])('rejects %s', (text) => {
  expect(parseAmountCell(text)).toBeNull();
});

test('reads a point before three digits as grouping in a file with decimal commas', () => {
  const decimalSeparator = detectDecimalSeparator(['12,50', '1.450', '3,10']);

  expect(parseAmountCell('1.450', decimalSeparator)?.magnitudeCents).toBe(145000);
});

test('rejects a comma before three digits in a file with decimal commas', () => {
  expect(parseAmountCell('1,450', ',')).toBeNull();
});
