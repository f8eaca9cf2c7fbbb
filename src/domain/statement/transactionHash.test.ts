import { createHash } from 'node:crypto';

import { ignoreProgress } from '../../../test/statements/readCsv';

import { hashTransactions } from './transactionHash';

const TRANSACTION = { date: '2026-03-02', description: 'Crèche  Paarl', amountCents: -2000 };

const calculateSha256 = (text) => createHash('sha256').update(text).digest('hex');

test('hashes the date, the amount and the normalized description', async () => {
  expect(await hashTransactions([TRANSACTION], ignoreProgress)).toEqual([
    { ...TRANSACTION, hash: calculateSha256('2026-03-02\n-2000\nCRÈCHE PAARL') },
  ]);
});

test('adds the occurrence index to a repeated transaction', async () => {
  const [, repeat] = await hashTransactions([TRANSACTION, TRANSACTION], ignoreProgress);

  expect(repeat.hash).toBe(calculateSha256('2026-03-02\n-2000\nCRÈCHE PAARL\n1'));
});
