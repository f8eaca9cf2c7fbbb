import { screen } from '@testing-library/react-native';

import {
  completeOnboarding,
  confirmImport,
  importStatement,
  renderAccount,
  renderFreshInstall,
  reviewStatement,
} from '../renderApp';
import {
  createCsv,
  createMonthlyRows,
  createStatement,
  GYM_STATEMENT,
  NAEDO_STATEMENT,
} from '../statementSamples';

test('1: three monthly gym debits show as one monthly debit with its next date', async () => {
  const services = await renderFreshInstall();
  await completeOnboarding();

  await importStatement(services, GYM_STATEMENT);

  expect(screen.getByText('All 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('River Gym, R299.00, Monthly, In 5 days')).toBeOnTheScreen();
});

test('2: a row with a blank debit cell is stored as a credit, in no debit', async () => {
  const account = await renderAccount();
  const rows = ['10', '11', '12'].map((month) => `25/${month}/2026,SALARY,,"5,000.00"`);

  await importStatement(
    account.services,
    createCsv('Date,Description,Debit,Credit', ...rows, '26/12/2026,CAFE,45.00,'),
  );

  const salaryRows = account
    .readTables()
    .transactions.filter(({ description }) => description === 'SALARY');
  expect(salaryRows).toMatchObject(
    Array(3).fill({ direction: 'credit', amountCents: 500000, debitId: null }),
  );
});

test('3: brackets, a minus sign and DR are all debits', async () => {
  const account = await renderAccount();

  await importStatement(
    account.services,
    createStatement(
      '2026-12-01,SHOP,(200.00)',
      '2026-12-02,CAFE,-200.00',
      '2026-12-03,FUEL,200.00 DR',
    ),
  );

  expect(account.readTables().transactions).toMatchObject(
    Array(3).fill({ direction: 'debit', amountCents: -20000 }),
  );
});

test('4: descriptions that differ only in reference digits give two debits', async () => {
  const { services } = await renderAccount();

  await importStatement(
    services,
    createStatement(
      ...createMonthlyRows('REF 88120034', '-99.00'),
      ...createMonthlyRows('REF 55310972', '-1450.00'),
    ),
  );

  expect(screen.getByText('All 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /R99\.00, Monthly/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /R1,450\.00, Monthly/ })).toBeOnTheScreen();
});

test('5: a NAEDO debit is flagged and costs 15 points', async () => {
  const { services } = await renderAccount();

  await importStatement(services, NAEDO_STATEMENT);

  expect(screen.getByText('NAEDO collection')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Protection score 85 of 100/)).toBeOnTheScreen();
});

test('12: a second import of the same file skips every row and finds no new debit', async () => {
  const { services } = await renderAccount();
  await importStatement(services, GYM_STATEMENT);

  await reviewStatement(services, GYM_STATEMENT);
  await confirmImport();

  expect(await screen.findByLabelText('0 transactions')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 new recurring debits')).toBeOnTheScreen();
  expect(screen.getByText('3 rows skipped: already imported')).toBeOnTheScreen();
});
