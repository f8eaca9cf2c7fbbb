import { format } from 'date-fns/format';
import Papa from 'papaparse';

import { toLocalDate } from '../../src/domain/calendarDate';
import type { StatementTransaction } from '../../src/domain/statement/types';

const OPENING_BALANCE_CENTS = 1_234_567;

/** date-fns patterns. */
export const DATE_PATTERNS = [
  'yyyy-MM-dd',
  'yyyy/MM/dd',
  'yyyyMMdd',
  'dd/MM/yyyy',
  'd/M/yy',
  'dd.MM.yyyy',
  'dd-MM-yyyy',
  'd MMM yyyy',
  'ddMMMyyyy',
  'dd-MMM-yy',
  'MMMM d, yyyy',
  'yyyy-MM-dd HH:mm',
];

function formatNumber(cents: number, groupSeparator: string, decimalSeparator: string) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const rand = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return `${rand}${decimalSeparator}${digits.slice(-2)}`;
}

export const NUMBER_STYLES = {
  plain: (cents: number) => formatNumber(cents, '', '.'),
  withoutTrailingZeros: (cents: number) => String(Math.abs(cents) / 100),
  commaGroups: (cents: number) => formatNumber(cents, ',', '.'),
  spaceGroups: (cents: number) => formatNumber(cents, '\u00A0', ','),
  pointGroups: (cents: number) => formatNumber(cents, '.', ','),
  randPrefix: (cents: number) => `R ${formatNumber(cents, ' ', '.')}`,
};

export const SIGN_STYLES = {
  leadingMinus: (number: string, isNegative: boolean) => (isNegative ? `-${number}` : number),
  trailingMinus: (number: string, isNegative: boolean) => (isNegative ? `${number}-` : number),
  brackets: (number: string, isNegative: boolean) => (isNegative ? `(${number})` : number),
  plusAndMinus: (number: string, isNegative: boolean) => `${isNegative ? '-' : '+'}${number}`,
  markers: (number: string, isNegative: boolean) => `${number} ${isNegative ? 'DR' : 'CR'}`,
};

/** The column labels of each layout. */
export const LAYOUTS = {
  signed: ['Date', 'Description', 'Amount'],
  descriptionLast: ['Transaction Date', 'Amount', 'Balance', 'Narrative'],
  split: ['Date', 'Description', 'Debit', 'Credit', 'Balance'],
  signedSplit: ['Posting Date', 'Description', 'Category', 'Money In', 'Money Out'],
  directionColumn: ['Date', 'Description', 'Type', 'Value'],
  afrikaans: ['Datum', 'Beskrywing', 'Bedrag', 'Saldo'],
  headerless: ['Date', 'Description', 'Amount', 'Balance'],
};

export const ENCODERS = {
  utf8: (text: string) => Buffer.from(text),
  utf8WithBom: (text: string) => Buffer.from(`\uFEFF${text}`),
  utf16: (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  windows1252: (text: string) => Buffer.from(text, 'latin1'),
};

export interface StatementFormat {
  layout: keyof typeof LAYOUTS;
  datePattern: string;
  numberStyle: keyof typeof NUMBER_STYLES;
  signStyle: keyof typeof SIGN_STYLES;
  encoding: keyof typeof ENCODERS;
  delimiter: string;
  newline: string;
  quotesEveryCell: boolean;
  isNewestFirst: boolean;
  hasPreamble: boolean;
}

function createCellsByLabel(
  { date, description, amountCents }: StatementTransaction,
  balanceCents: number,
  { datePattern, numberStyle, signStyle }: StatementFormat,
): Record<string, string> {
  const formatSigned = (cents: number) =>
    SIGN_STYLES[signStyle](NUMBER_STYLES[numberStyle](cents), cents < 0);
  const dateText = format(toLocalDate(date), datePattern);
  const unsignedText = NUMBER_STYLES[numberStyle](amountCents);
  const isDebit = amountCents < 0;
  return {
    Date: dateText,
    Datum: dateText,
    'Transaction Date': dateText,
    'Posting Date': dateText,
    Description: description,
    Narrative: description,
    Beskrywing: description,
    Category: 'Uncategorised',
    Amount: formatSigned(amountCents),
    Bedrag: formatSigned(amountCents),
    Balance: formatSigned(balanceCents),
    Saldo: formatSigned(balanceCents),
    Debit: isDebit ? unsignedText : '',
    Credit: isDebit ? '' : unsignedText,
    'Money Out': isDebit ? formatSigned(amountCents) : '',
    'Money In': isDebit ? '' : formatSigned(amountCents),
    Type: isDebit ? 'debit' : 'credit',
    Value: unsignedText,
  };
}

/** Writes `ledger`, which is oldest first, as the bytes of a statement file. */
export function writeStatement(ledger: StatementTransaction[], statementFormat: StatementFormat) {
  const { layout, delimiter, newline } = statementFormat;
  const labels = LAYOUTS[layout];
  let balanceCents = OPENING_BALANCE_CENTS;
  const rows = ledger.map((transaction) => {
    balanceCents += transaction.amountCents;
    const cellsByLabel = createCellsByLabel(transaction, balanceCents, statementFormat);
    return labels.map((label) => cellsByLabel[label]);
  });
  const table = [
    ...(statementFormat.hasPreamble ? [['Account history'], ['Account:', '62000000001']] : []),
    ...(layout === 'headerless' ? [] : [labels]),
    ...(statementFormat.isNewestFirst ? rows.reverse() : rows),
  ];
  const text = Papa.unparse(table, { delimiter, newline, quotes: statementFormat.quotesEveryCell });
  return ENCODERS[statementFormat.encoding](text);
}
