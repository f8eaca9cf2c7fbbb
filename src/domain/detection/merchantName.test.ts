import { buildOutflow, classifyRows } from '../../../test/detection/ledgerBuilder';
import { createMerchantName } from './merchantName';

const nameDescriptions = async (descriptions) =>
  createMerchantName(
    await classifyRows(descriptions.map((text) => buildOutflow('2026-01-12', text, 1))),
  );

test.each([
  ['ACB DEBIT:EXTERNAL VIRGIN ACT4002187', 'Virgin Active'],
  ['M-CHOICE 4002187', 'DStv'],
  ['DEBIT ORDER KLM BROKERS 4002187', 'KLM Brokers'],
  ['POS PURCHASE CODEFORGE, INC. CARD NO. 0000', 'Codeforge'],
  ['Card Purchase TUNEBOX.COM/BILL', 'Tunebox'],
  ['FRIENDS OF THE PARK', 'Friends of the Park'],
  ['REF 4002187', 'Unknown collector'],
])('"%s" is named %s', async (description, expectedName) => {
  expect(await nameDescriptions([description])).toBe(expectedName);
});

test('a name that is sometimes cut short is given in full', async () => {
  expect(await nameDescriptions(['PHOTO STORAGE', 'PHOTO STORA'])).toBe('Photo Storage');
});

test('a tail that changes is left out', async () => {
  expect(await nameDescriptions(['TUNEBOX OSLO', 'TUNEBOX BERGEN'])).toBe('Tunebox');
});
