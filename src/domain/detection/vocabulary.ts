// The words that banks and payment systems add to a description. No merchant belongs here.
// Every pattern is matched against a template: upper-case words separated by single spaces.

function createPhrasePattern(phrases: readonly string[]): RegExp {
  return new RegExp(String.raw`(?:^| )(?:${phrases.join('|')})(?= |$)`);
}

/** Standard Bank types a debit order by its purpose. */
const PURPOSE_PHRASES = [
  '^(?:INSURANCE PREMIUM|VERSEKERINGSPREMIE|SERVICE AGREEMENT|DIENSOOREENKOMS)',
  // Other banks' customers call their own payments this, so a name must follow.
  '^(?:MEDICAL AID CONTRIBUTION|TELEPHONE ACCOUNT|ACCOUNT PAYMENT|MEMBERSHIP FEE|' +
    '(?:LOAN|CREDIT AGREEMENT) REPAYMENT)(?=[ |]* [A-Z])',
];

const DEBIT_ORDER_PHRASES = [
  '(?:EFT |INTERNAL |EXTERNAL |DEBICHECK )?DEBIT[ -]?ORDERS?',
  'DEBIET ?ORDER',
  'DIRECT DEBIT',
  '(?:ACB|MAGTAPE|EFT|(?:REGISTERED |MIGRATED )?DC) DEBI(?:T|ET)',
  '(?:DC|NAEDO) TRACK',
  '(?:DEBI-?CHECK|N?AEDO)(?: DEBIT| COLLECTION)?',
  'EDO COLLECTION',
  'DEBIT TRANSFER',
  'DEBIETOORPLASING',
  '^(?:D O|DD)',
  ...PURPOSE_PHRASES,
];

/** The card was at a till, so no merchant billed it. */
const IN_PERSON_PHRASES = ['PHONE TAP', 'DIP TRANSACTION', '(?:CONTACTLESS|FUEL) PURCHASE'];

const CARD_PHRASES = [
  ...IN_PERSON_PHRASES,
  '(?:RECURRING |CHEQUE |DEBIT |CREDIT |VIRTUAL |POS )?CARD (?:PURCHASE|REFUND)(?: WITH CASHBACK)?',
  // A credit card payment repays the card.
  '(?:RECURRING |CHEQUE |DEBIT |VIRTUAL |POS )?(?<!CREDIT )CARD PAYMENT',
  '(?:POS|ONLINE|INTERNATIONAL|OVERSEAS)(?: LOCAL| INTERNATIONAL)? PURCHASE',
  'CARD ON FILE|ONLINE TRANSACTION|(?:APPLE|GOOGLE|SAMSUNG) PAY',
  '(?:TJEK|DEBIET)?KAART-?AANKOOP',
  String.raw`CARD(?: NO)?(?= \|)`,
  'EFFEC',
  '^(?:POS|PURCHASE|PURCH|AANKOOP)',
];

const PAYMENT_WORDS = 'PAYMENT|PMT|TRANSF(?:ER)?|TRF';
const PAYMENT_CHANNELS =
  'FNB|BANKING|APP|IB|OB|INTERNET|DIGITAL|ELECTRONIC(?: ACCOUNT)?|EXTERNAL|IMMEDIATE|IMDTE|' +
  'SCHEDULED|RECURRING|PAYSHAP|RTC|CAPITEC PAY';
/** Absa puts the beneficiary's bank before the beneficiary. */
const BENEFICIARY_BANKS = '(?:ABSA|FIRSTRAND) BANK';

const OWN_PAYMENT_PHRASES = [
  // Whatever a bank calls the channel, the name follows "payment to".
  `^(?:[A-Z-]+ ){0,3}(?:${PAYMENT_WORDS}) TO(?: ${BENEFICIARY_BANKS})?`,
  `(?:(?:${PAYMENT_CHANNELS}) )+(?:${PAYMENT_WORDS})(?: DT)?(?:[ |]+${BENEFICIARY_BANKS})?`,
  `^(?:${PAYMENT_WORDS}|EFT|BETALING|OORPLASING|PAYSHAP)(?: OUT| EXT DEBIT)?`,
  'STOP ORDER',
  'STANDING ORDER',
];

const RETURN_PHRASES = [
  '(?:MAGTAPE )?UNPAID(?: DEBIT)?',
  'RTD(?:-[A-Z]+)?',
  'RETURN(?:ED)?',
  'REVERS(?:AL|ED)',
  'CORRECTION',
  'DISPUTED?',
  'ONBETAAL(?:DE?)?',
  'TERUGSKRYWING',
];

export const DEBIT_ORDER_PATTERN = createPhrasePattern(DEBIT_ORDER_PHRASES);
export const PURPOSE_PATTERN = createPhrasePattern(PURPOSE_PHRASES);
export const IN_PERSON_PATTERN = createPhrasePattern(IN_PERSON_PHRASES);
export const CARD_PATTERN = createPhrasePattern(CARD_PHRASES);
export const OWN_PAYMENT_PATTERN = createPhrasePattern(OWN_PAYMENT_PHRASES);
export const RETURN_PATTERN = createPhrasePattern(RETURN_PHRASES);

/** Matches every phrase that names a transaction type and so is no part of a name. */
export const TYPE_PHRASES_PATTERN = new RegExp(
  createPhrasePattern([
    ...RETURN_PHRASES,
    ...DEBIT_ORDER_PHRASES,
    ...CARD_PHRASES,
    ...OWN_PAYMENT_PHRASES,
    'REFUND',
  ]).source,
  'g',
);

const FILLER_WORDS = 'TO|AT|FROM|AAN|THE|DT|DEBIT|EXTERNAL|INTERNAL|SETTLEMENT|CHQ(?: CARD)?|WWW';
const CARD_PROCESSORS = 'PAYPAL|PAYFAST|PAYU|YOCO|ZAPPER|SNAPSCAN|SQ|DLO|IK|S2S|HPY|DNH';

/** Words that introduce a name or a reference, and card processors that precede a merchant. */
export const LEADING_FILLER_PATTERN = new RegExp(
  `^(?:(?:${FILLER_WORDS}|${CARD_PROCESSORS})[ .]|FOR-)+`,
);

/** A card processor that is joined to the merchant's name, as in C*SHOP or S2S*SHOP. */
export const PROCESSOR_PREFIX_PATTERN = new RegExp(
  String.raw`^(?:[A-Z]{1,2}|${CARD_PROCESSORS})\*`,
);

/** Words that introduce a number, and so are no part of the name before them. */
export const REFERENCE_LABELS = 'FROM|REF|REFERENCE|VERW|POL|POLICY|INV|ACC|NO|NR|ID|TXN|TRN';

/** Bureaus collect for others, so their name is used only when there is no other. */
export const BUREAU_NAMES = 'NETCASH|SAGEPAY|NUPAY|MULTID|STRATCOL|HYPHEN|REALPAY|MOBISUB';

export const CASH_OR_PREPAID_PATTERN = createPhrasePattern([
  'ATM|OTM|AUTOBANK|WITHDRAWAL|KONTANT(?:ONTTREKKING)?|CASHSEND|EWALLET',
  'SEND MONEY|INSTANT ?MON(?:EY)?',
  String.raw`^CASH(?=$| \|)|CASH (?:SEND|SENT|ADVANCE|BACK)`,
  String.raw`^(?:SEND|ELECTRICITY)(?= \|)`, // Followed by a phone or meter number
  'PRE-?PAID|VOORAFBETAALDE?|AIRTIME|LUGTYD|DATA BUNDLE|ELECTRICITY DEBIT',
]);

/** The bank moves the change from purchases, or the month's interest, to a savings account. */
export const SAVINGS_SWEEP_PATTERN = createPhrasePattern([
  'ROUND-?UP TRANSFER|INTEREST SWEEP|^BYC DEBIT',
]);

const FEE_WORDS = 'FEES?|CHARGES?|[A-Z]*FOOIE?|KOSTE';

const BANK_SERVICE_WORDS = [
  'SMS|NOTIF[A-Z]*|INT[A-Z]*|FOREIGN|CURRENCY|CONVERSION|PROCESSING|AUTHENTICATION|DISPUTE',
  'PYMT|PAYMENTS?|PAYSHAP|EFT|ORDERS?|DEBIT|DEBICHECK|TRAN[A-Z]*|PURCH[A-Z]*|CARD|PREPAID|AIRTIME',
  'UNPAID|ITEM|DECLINED?|FUNDS|HONOURING|OVERDRAFT|ATM|CASH|WITHDRAWAL|DEPOSIT|ENQUIRY|STATEMENT',
].join('|');

/** The bank's charge for one service. A fee after any other word is a merchant's. */
export const ITEM_FEE_PATTERN = createPhrasePattern([
  `(?:${BANK_SERVICE_WORDS}) (?:${FEE_WORDS})`,
  '^(?:SERVICE |BANK )?(?:FEES?|CHARGES|[A-Z]*FOOIE?)|^(?:SERVICE|BANK) CHARGE|^BANKKOSTE',
  '^(?:INT|INTEREST) (?:ON|CHARGED)|^(?:DEBIT|OVERDRAFT|EXCESS) INTEREST',
  '^DECLINED',
]);

const ACCOUNT_FEE_WORDS =
  'MONTHLY|MAANDELIKSE|ANNUAL|MAINTENANCE|MANAGEMENT|ADMIN(?:ISTRATION)?|PACKAGE|ACC(?:OUNT)?';

/** Captures the name of the bank's fee for the account itself. */
export const ACCOUNT_FEE_PATTERN = new RegExp(
  '^(?:(?:SERVICE )?FEES? |BANK CHARGES )*' +
    `((?:FIXED )?(?:${ACCOUNT_FEE_WORDS})(?: [A-Z]+){0,2}? (?:${FEE_WORDS}))(?= |$)`,
);

/** Kinds of shop, at which regular visits are a habit rather than a contract. */
export const SHOPPING_PATTERN = createPhrasePattern([
  '[A-Z]*MART|[A-Z]*MARKET|GROCER(?:S|Y|IES)?|FOODS?|BUTCHER[SY]?|SLAGHUIS|BAKERY?|LIQUORS?|MALL',
  'CAF+E|KAFEE|COFFEE|RESTAURANT|GRILL|PIZZA|BURGERS?|SUSHI|DELI|PUB|TAKEAWAYS?|CANTEEN|LUNCH',
  'FUEL|PETROL|DIESEL|GARAGE|SERVICE STATION|PARKING|TOLL|PLAZA|TAXI|CAR ?WASH',
  'PHARMACY|APTEEK|BARBERS?|SALON|HARDWARE|CINEMAS?',
]);

const BILLING_LOCATIONS =
  'CAPE TOWN|JOHANNESBURG|SANDTON|PRETORIA|CENTURION|MIDRAND|RANDBURG|DURBAN|STELLENBOSCH|' +
  'LONDON|DUBLIN|CORK|AMSTERDAM|STOCKHOLM|LUXEMBOURG|SINGAPORE|SAN FRANCISCO|LOS GATOS|NEW YORK|' +
  'UNITED STATES|UNITED KINGDOM|IRELAND|NETHERLANDS|SWEDEN';

/** Card networks append the merchant's town and country, which some banks join to the name. */
export const CARD_LOCATION_PATTERN = new RegExp(`(?:${BILLING_LOCATIONS}) ?[A-Z]{2,3}$|ZAF?$`);

/** The town or country that follows a card merchant's name. */
export const CARD_TOWN_PATTERN = new RegExp(
  `(?: ?(?:${BILLING_LOCATIONS})(?: ?[A-Z]{2,3})?| ZAF?)$`,
);
