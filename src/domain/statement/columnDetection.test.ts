import { parseTable, readAmounts } from '../../../test/statements/readCsv';

import { detectColumnMap } from './columnDetection';

const detectColumns = async (...lines) => detectColumnMap(await parseTable(lines));

describe('with a header', () => {
  test('ignores letter case, spacing and units', async () => {
    expect(
      await detectColumns(
        'TRANSACTION_DATE, narrative ,Amount in ZAR,Running Balance (R)',
        '2026-03-02,BAKERY,-20.00,80.00',
      ),
    ).toMatchObject({ date: 0, description: [1], amount: 2, balance: 3 });
  });

  test('reads Afrikaans labels', async () => {
    expect(
      await detectColumns(
        'Datum;Beskrywing;Debiet;Krediet;Fooi;Saldo',
        '2 Mei 2026;BROOD;20;;1;80',
      ),
    ).toMatchObject({ date: 0, description: [1], debit: 2, credit: 3, fee: 4, balance: 5 });
  });

  test('prefers the posting date', async () => {
    expect(
      await detectColumns('Date,Posting Date,Amount', '2026-03-01,2026-03-02,-20.00'),
    ).toMatchObject({ date: 1 });
  });

  test('joins type, counterparty and reference in that order', async () => {
    expect(
      await detectColumns(
        'Reference,Payee,Category,Account,Type,Date,Amount',
        '88120,KAROO LIFE,Insurance,Cheque,Debit order,2026-03-02,-20.00',
      ),
    ).toMatchObject({ description: [4, 1, 0] });
  });

  test('prefers split columns to an unsigned amount beside them', async () => {
    expect(
      await detectColumns('Date,Amount,Debit,Credit', '2026-03-02,20.00,20.00,'),
    ).toMatchObject({ amount: null, debit: 2, credit: 3 });
  });

  test('types columns with unknown labels by their content', async () => {
    expect(await detectColumns('What,When,How much', 'BAKERY,2026-03-02,-20.00')).toMatchObject({
      date: 1,
      description: [0],
      amount: 2,
    });
  });

  test('finds a direction column without a label', async () => {
    expect(
      await detectColumns('Date,Description,Amount,', '2026-03-02,BAKERY,20.00,Dr'),
    ).toMatchObject({ direction: 3, description: [1] });
  });

  test('does not take the balance or a reference for a missing amount', async () => {
    expect(await detectColumns('Date,Reference,Balance', '2026-03-02,88120,80.00')).toMatchObject({
      amount: null,
      debit: null,
      credit: null,
    });
  });
});

describe('without a header', () => {
  test('keeps the first of two rows and tells the amount from the balance', async () => {
    expect(
      await readAmounts(['02Mar2026,BAKERY,-20.00,980.00', '03Mar2026,FUEL,-300.25,679.75']),
    ).toEqual([-2000, -30025]);
  });

  test('finds an overdrawn balance before the amount', async () => {
    expect(
      await detectColumns('2026-03-02,-520.00,-20.00,BAKERY', '2026-03-03,-820.00,-300.00,FUEL'),
    ).toMatchObject({ balance: 1, amount: 2 });
  });

  test('tells the debit column from the credit column by the balance', async () => {
    expect(
      await detectColumns(
        '2026-03-02,BAKERY,,20,980',
        '2026-03-03,SALARY,900,,1880',
        '2026-03-04,FUEL,,300,1580',
      ),
    ).toMatchObject({ credit: 2, debit: 3, balance: 4 });
  });

  test('leaves unsigned split columns to the user when there is no balance', async () => {
    expect(
      await detectColumns('2026-03-02,BAKERY,,20.00', '2026-03-03,SALARY,900.00,'),
    ).toMatchObject({ amount: null, debit: null, credit: null });
  });

  test('does not take the balance for amounts in another currency', async () => {
    expect(
      await detectColumns('2026-03-02,BAKERY,$-20.00,-520.00', '2026-03-03,FUEL,$-3.00,-523.00'),
    ).toMatchObject({ amount: null });
  });
});
