// The words that banks and payment systems add to a description. No merchant belongs here.
// Every pattern is matched against a template: upper-case words separated by single spaces.

function createPhrasePattern(phrases: readonly string[]): RegExp {
  return new RegExp(String.raw`(?:^| )(?:${phrases.join('|')})(?= |$)`);
}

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
  '^(?:INSURANCE PREMIUM|VERSEKERINGSPREMIE|SERVICE AGREEMENT|DIENSOOREENKOMS)',
  '^(?:D O|DD)',
];

const CARD_PHRASES = [
  '(?:RECURRING |CHEQUE |DEBIT |CREDIT |VIRTUAL |POS )?CARD (?:PURCHASE|PAYMENT|REFUND)',
  '(?:POS|ONLINE|INTERNATIONAL|OVERSEAS|CONTACTLESS)(?: LOCAL| INTERNATIONAL)? PURCHASE',
  '(?:TJEK|DEBIET)?KAART-?AANKOOP',
  String.raw`CARD(?: NO)?(?= \|)`,
  'EFFEC',
  '^(?:POS|PURCHASE|PURCH|AANKOOP)',
];

const OWN_PAYMENT_PHRASES = [
  '(?:(?:FNB|BANKING|APP|IB|OB|INTERNET|DIGITAL|EXTERNAL|IMMEDIATE|SCHEDULED|RECURRING|PAYSHAP|RTC) )+' +
    '(?:PAYMENT|PMT|TRANSFER|TRF)(?: DT)?(?: ABSA BANK)?',
  '^(?:PAYMENT|TRANSFER|TRF|EFT|BETALING|OORPLASING|PAYSHAP)',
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

/** Words that introduce a name or a reference, and card processors that precede a merchant. */
export const LEADING_FILLER_PATTERN =
  /^(?:(?:TO|AT|FROM|AAN|THE|DT|DEBIT|EXTERNAL|INTERNAL|PAYPAL|PAYFAST|PAYU|YOCO|ZAPPER|SNAPSCAN|SQ|DLO|IK|WWW)[ .])+/;

export const REFERENCE_LABELS = 'REF|REFERENCE|VERW|POL|POLICY|INV|ACC|NO|NR|ID|TXN|TRN';

/** Bureaus collect for others, so their name is used only when there is no other. */
export const BUREAU_NAMES = 'NETCASH|SAGEPAY|NUPAY|MULTID|STRATCOL|HYPHEN|REALPAY|MOBISUB';

export const CASH_OR_PREPAID_PATTERN = createPhrasePattern([
  'ATM|OTM|AUTOBANK|WITHDRAWAL|KONTANT(?:ONTTREKKING)?|CASHSEND|EWALLET',
  String.raw`^CASH(?=$| \|)|CASH (?:SEND|SENT|ADVANCE|BACK)`,
  String.raw`^(?:SEND|ELECTRICITY)(?= \|)`, // Followed by a phone or meter number
  'PRE-?PAID|VOORAFBETAALDE?|AIRTIME|LUGTYD|DATA BUNDLE|ELECTRICITY DEBIT',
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
  '^(?:INT|INTEREST) (?:ON|CHARGED)|^DEBIT INTEREST',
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

const BILLING_TOWNS =
  'CAPE TOWN|JOHANNESBURG|SANDTON|PRETORIA|CENTURION|MIDRAND|RANDBURG|DURBAN|STELLENBOSCH|' +
  'LONDON|DUBLIN|CORK|AMSTERDAM|STOCKHOLM|LUXEMBOURG|SINGAPORE|SAN FRANCISCO|LOS GATOS|NEW YORK';

/** Card networks append the merchant's town and country, which some banks join to the name. */
export const CARD_LOCATION_PATTERN = new RegExp(`(?:${BILLING_TOWNS}) ?[A-Z]{2,3}$|ZAF?$`);

/** The town that follows a card merchant's name. */
export const CARD_TOWN_PATTERN = new RegExp(`(?: ?(?:${BILLING_TOWNS})(?: ?[A-Z]{2,3})?| ZAF?)$`);
