import { buildOutflow, classifyRows } from '../../../test/detection/ledgerBuilder';
import { classifyTransactions } from './classification';

const classifyDescription = async (description) =>
  (await classifyRows([buildOutflow('2026-01-31', description, 100)]))[0];

test.each([
  ['ACB DEBIT:EXTERNAL SAFE COVER4002187', 'SAFE COVER', '4002187'],
  ['DC TRACK EXTERNAL SAFE COVER 4002187     260131', 'SAFE COVER', '4002187'],
  ['NAEDO TRACK SAFE COVER 4002187', 'SAFE COVER', '4002187'],
  ['Magtape Debit Safe Cover Pl4002187 37p9r3', 'SAFE COVER', 'PL4002187'],
  ['Internal Debit Order Safe Cover Pol4002187', 'SAFE COVER', '4002187'],
  ['VERSEKERINGSPREMIE SAFE COVER 4002187 JAN26', 'SAFE COVER', '4002187'],
  ['MIGRATED DC DEBIT SAFE COVER 4002187 NETCASH', 'SAFE COVER', '4002187'],
  ['Eft Debit Order (9912345678): Safe Cover (4002187)', 'SAFE COVER', '4002187'],
  ['DEBIT TRANSFER CITY OF PE4002187', 'CITY OF PE', '4002187'],
  ['DebiCheck Debit Order (9912345678): (4002187)', '', '4002187'],
  ['Acb Debit:External Settlement Safe Cover 4002187', 'SAFE COVER', '4002187'],
  ['ACB DEBIT:EXTERNAL MULTID FOR-SAFE COVER 4002187', 'SAFE COVER', '4002187'],
  ['MEDICAL AID CONTRIBUTION SAFE COVER 4002187', 'SAFE COVER', '4002187'],
  ['ACCOUNT PAYMENT SAFE COVER 4002187', 'SAFE COVER', '4002187'],
  ['DEBIT ORDER REF 4002187', '', '4002187'],
  ['DEBIT ORDER SAFE COVER ADMIN FEE 4002187', 'SAFE COVER ADMIN FEE', '4002187'],
])(
  '"%s" is a debit order of "%s" with reference %s',
  async (description, normalizedKey, reference) => {
    expect(await classifyDescription(description)).toMatchObject({
      normalizedKey,
      reference,
      wording: { kind: 'debitOrder' },
    });
  },
);

test.each([
  '69.99 Tunebox     400000*0000  16 JAN',
  'POS PURCHASE (EFFEC 12012026) TUNEBOX CARD NO.  0000',
  'TJEKKAART-AANKOOP C*TUNEBOX 5222*0000 03 MRT',
  'Recurring Card Purchase: Tunebox Amsterdam (Card 0000)',
  'Card Purchase PAYPAL *TUNEBOX',
  'Card on file Tunebox',
  'Apple Pay Tunebox',
  'Phone Tap Tunebox Cape Town, Apple Pay on a phone',
  'Card Purchase Tunebox, United States 11.50 USD (@ rate R17.55), Online transaction',
  'POS Purchase Chq Card Tunebox 400000*0000 13 Jan',
  'Card Purchase With Cashback Tunebox 400000*0000',
  'S2S*Tunebox 400000*0000 03 DEC',
  'HPY*Tunebox 400000*0000 03 DEC',
  'TUNEBOX****0000',
  'TUNEBOXLONDONGB',
])('"%s" is a card charge of TUNEBOX without a reference', async (description) => {
  expect(await classifyDescription(description)).toMatchObject({
    normalizedKey: 'TUNEBOX',
    reference: null,
    wording: { kind: 'card' },
  });
});

test.each([
  'IBANK PAYMENT TO FIRSTRAND BANK Landlord',
  'IB FUTURE-DATED PAYMENT TO LANDLORD',
  'ELECTRONIC BANKING PAYMENT TO LANDLORD',
  'IMDTE DIGITAL PMT ABSA BANK Landlord',
  'DIGITAL TRANSF DT 90-0000-0000 ABSA BANK Landlord',
  'Payshap Ext Debit Landlord',
  'Payment Out Landlord',
  'Immediate Capitec Pay Payment: Landlord',
])('"%s" is a payment to LANDLORD', async (description) => {
  expect(await classifyDescription(description)).toMatchObject({
    normalizedKey: 'LANDLORD',
    wording: { kind: 'ownPayment' },
  });
});

test.each([
  ['#MONTHLY ACCOUNT FEE', 'accountFee'],
  ['SERVICE FEE FIXED MONTHLY FEE 099999999', 'accountFee'],
  ['MAANDELIKSE DIENSFOOI', 'accountFee'],
  ['#INT PYMT FEE-69.99 Tuneb', 'itemFee'],
  ['International Processing Fee: Tunebox', 'itemFee'],
  ['Debit Order Fee', 'itemFee'],
  ['Fee: Eft Debit Order (9912345678): Safe Cover (4002187)', 'itemFee'],
  ['AIRTIME DEBIT (1,50 ) CARD NO. 0000 0600000000', 'cashOrPrepaid'],
  ['AUTOBANK CASH WITHDRAWAL AT PAARL 907144613', 'cashOrPrepaid'],
  ['Electricity 04123456789', 'cashOrPrepaid'],
  ['IB PAYMENT TO LANDLORD 4002187', 'ownPayment'],
  ['Send Money App Dr Send 27600000000', 'cashOrPrepaid'],
  ['CELLPHONE INSTANTMON CASH TO 0600000000', 'cashOrPrepaid'],
  ['OVERDRAFT INTEREST', 'itemFee'],
  ['DECLINED FOREIGN T 400000*0000 19 NOV', 'itemFee'],
  ['Live Better Interest Sweep', 'savingsSweep'],
  ['Byc Debit 62000000000', 'savingsSweep'],
  ['Credit Card Payment', 'unstated'],
  ['HILLTOP SCHOOL FEES', 'unstated'],
])('"%s" is of kind %s', async (description, expectedKind) => {
  expect((await classifyDescription(description)).wording.kind).toBe(expectedKind);
});

test.each([
  ['NETCASH 4002187 IRON GYM', 'IRON GYM'],
  ['NUPAY 4002187', 'NUPAY'],
  ['RENT FEBRUARY 2026', 'RENT'],
  ['Banking App External Payment: Jan', 'JAN'],
  ['Banking App External Payment: Swim Class SWIM CLASS', 'SWIM CLASS'],
  ['DAILY24 400000*0000', 'DAILY24'],
  ['HOËRSKOOL FONDS', 'HOËRSKOOL FONDS'],
  ['Transfer', 'TRANSFER'],
  ['Insurance Premium', 'INSURANCE PREMIUM'],
  ['INSURANCE PREMIUM 4002187', ''],
  ['LOAN REPAYMENT 4002187', 'LOAN REPAYMENT'],
  ['RE-DIRECTED FEES FROM 62000000000', 'RE-DIRECTED FEES'],
  ['', ''],
])('the key of "%s" is "%s"', async (description, expectedKey) => {
  expect((await classifyDescription(description)).normalizedKey).toBe(expectedKey);
});

test('the collection date is removed from the end of a reference', async () => {
  expect((await classifyDescription('SAFE COVER4002187260131')).reference).toBe('4002187');
});

test('progress is reported up to 1', async () => {
  const reportProgress = jest.fn();
  await classifyTransactions(
    [{ id: 'a', ...buildOutflow('2026-01-31', 'RENT', 1) }],
    reportProgress,
  );
  expect(reportProgress).toHaveBeenLastCalledWith(1);
});
