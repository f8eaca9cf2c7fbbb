export const createCsv = (...lines: string[]) => `${lines.join('\n')}\n`;

export const createStatement = (...rows: string[]) => createCsv('Date,Description,Amount', ...rows);

export const createMonthlyRows = (description: string, amount: string, day = '15') =>
  ['2026-10', '2026-11', '2026-12'].map((month) => `${month}-${day},${description},${amount}`);

export const GYM_STATEMENT = createStatement(...createMonthlyRows('RIVER GYM 40021877', '-299.00'));

const NAME_STARTS = [
  'Amber',
  'Baobab',
  'Cedar',
  'Drakens',
  'Eland',
  'Fynbos',
  'Gariep',
  'Highveld',
  'Impala',
  'Jacaranda',
];
const NAME_ENDS = ['Life', 'Cover', 'Fibre', 'Alarms', 'Storage', 'Loans'];

/** 60 debits, among them a very long name with a seven-figure amount. */
export const CROWDED_STATEMENT = createStatement(
  ...createMonthlyRows(
    'NAEDO GREATER MPUMALANGA AGRICULTURAL EQUIPMENT FINANCE COOPERATIVE 90817263',
    '-1234567.89',
    '27',
  ),
  ...NAME_STARTS.flatMap((start) => NAME_ENDS.map((end) => `${start}${end}`.toUpperCase()))
    .slice(1)
    .flatMap((name, index) =>
      createMonthlyRows(
        `DEBIT ORDER ${name} ${5510000 + index * 731}`,
        `-${120 + index * 47}.50`,
        String(1 + (index % 23)).padStart(2, '0'),
      ),
    ),
);

export const NAEDO_STATEMENT = createStatement(
  ...createMonthlyRows('NAEDO QUICKLOAN 771204', '-450.00'),
);
