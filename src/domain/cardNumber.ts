const CARD_NUMBER_LENGTH = 16;
const DIGIT_RUN_PATTERN = /\d{4}(?:([ -])\d{4}\1\d{4}\1\d{4}(?!\d)|\d{10,})/g;

/** Visa, Mastercard, UnionPay, American Express and Diners Club, by prefix and length. */
const CARD_NUMBER_PATTERN = /^(?:(?:4\d|5[0-8]|2[2-7]|62)\d{14}|3[47]\d{13}|36\d{12})$/;

/** A fixed-width card row: the merchant in 14 characters, then the card number. */
const FIXED_WIDTH_CARD_ROW_PATTERN = /^.{14}[45]\d{15}$/;

/** The `yymmdd` collection date that often follows a debit order's contract number. */
const TRAILING_DATE_PATTERN = /[23]\d(?:0[1-9]|1[0-2])(?:0[1-9]|[12]\d|3[01])$/;

function hasLuhnChecksum(digits: string): boolean {
  let checksum = 0;
  for (let offset = 0; offset < digits.length; offset += 1) {
    const value = Number(digits[digits.length - 1 - offset]) * (offset % 2 === 0 ? 1 : 2);
    checksum += value > 9 ? value - 9 : value;
  }
  return checksum % 10 === 0;
}

function maskDigits(digits: string): string {
  return `****${digits.slice(-4)}`;
}

function isFixedWidthCardRow(text: string): boolean {
  if (!FIXED_WIDTH_CARD_ROW_PATTERN.test(text) || TRAILING_DATE_PATTERN.test(text)) return false;
  const isAfterDigit = /\d/.test(text.charAt(text.length - CARD_NUMBER_LENGTH - 1));
  return !isAfterDigit || hasLuhnChecksum(text.slice(-CARD_NUMBER_LENGTH));
}

/**
 * Replaces each full card number in `text` with `****` and its last four digits. A digit run
 * without a card's length, prefix and checksum is a contract reference and is left unchanged.
 */
export function maskCardNumbers(text: string): string {
  const maskedText = isFixedWidthCardRow(text)
    ? text.slice(0, -CARD_NUMBER_LENGTH) + maskDigits(text)
    : text;
  return maskedText.replace(DIGIT_RUN_PATTERN, (digitRun) => {
    const digits = digitRun.replace(/\D/g, '');
    const isCardNumber = CARD_NUMBER_PATTERN.test(digits) && hasLuhnChecksum(digits);
    return isCardNumber ? maskDigits(digits) : digitRun;
  });
}
