import { getBank, isListedBank } from '../banks';
import { maskCardNumbers } from '../cardNumber';
import { formatLongDate } from '../dateFormat';
import type { Charge, DebitKind, RecurringDebit } from '../debit';
import { formatRand } from '../money';
import type { Settings } from '../settings';
import type { DisputeReason } from './types';

interface LetterInput {
  debit: RecurringDebit;
  charge: Charge;
  reason: DisputeReason;
  isStopRequested: boolean;
  settings: Settings;
}

interface LetterWording {
  subject: string;
  request: string;
  merchantLabel: string;
  stopRequest: string;
}

const DEBIT_ORDER_WORDING: LetterWording = {
  subject: 'Debit order dispute',
  request: 'I dispute this debit order and ask you to reverse it under the debit order rules.',
  merchantLabel: 'Collector',
  stopRequest: 'Please also stop future debits from this collector.',
};

const WORDING_BY_KIND: Record<DebitKind, LetterWording> = {
  debitOrder: DEBIT_ORDER_WORDING,
  other: DEBIT_ORDER_WORDING,
  card: {
    subject: 'Card charge dispute',
    request: 'I dispute this card charge and ask you to raise a chargeback for it.',
    merchantLabel: 'Merchant',
    stopRequest: 'Please also block future charges from this merchant.',
  },
  fee: {
    subject: 'Fee dispute',
    request: 'I dispute this fee and ask you to refund it.',
    merchantLabel: 'Fee',
    stopRequest: 'Please also stop charging this fee.',
  },
};

const REASON_SENTENCES: Record<DisputeReason, string> = {
  notAuthorised: 'I did not authorise it.',
  wrongAmountOrDate: 'The amount or date is not what I agreed to.',
  alreadyStopped: 'I had already stopped it.',
  contractCancelled: 'I had already cancelled the contract.',
};

export function composeDisputeLetter(input: LetterInput): string {
  const { debit, charge, reason, isStopRequested, settings } = input;
  const wording = WORDING_BY_KIND[debit.kind];
  const bank = getBank(settings.bankId);
  const paragraphs = [
    [`Dear ${isListedBank(bank) ? bank.name : 'Sir or Madam'}`],
    [`${wording.request} ${REASON_SENTENCES[reason]}`],
    [
      `${wording.merchantLabel}: ${sanitizeStatementText(debit.merchantName)}`,
      `Reference: ${sanitizeStatementText(debit.reference ?? charge.description)}`,
      `Amount: ${formatRand(charge.amountCents)}`,
      `Debit date: ${formatLongDate(charge.date)}`,
      settings.holderName && `Account holder: ${settings.holderName}`,
      settings.accountNumber && `Account number: ${settings.accountNumber}`,
    ],
    [isStopRequested && wording.stopRequest],
    ['Please confirm in writing and give me a reference number.'],
    ['Yours faithfully', settings.holderName],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

export function composeDisputeSubject(debit: RecurringDebit, charge: Charge): string {
  const merchantName = sanitizeStatementText(debit.merchantName);
  const chargeText = `${formatRand(charge.amountCents)} on ${formatLongDate(charge.date)}`;
  return `${WORDING_BY_KIND[debit.kind].subject}: ${merchantName}, ${chargeText}`;
}

/** Keeps `text` on one line, so that it cannot add a mail header, and masks card numbers. */
function sanitizeStatementText(text: string): string {
  return maskCardNumbers(text.replace(/\s+/g, ' ').trim());
}
