export interface Bank {
  id: string;
  name: string;
  /** Empty when the bank publishes no suitable address. */
  disputesEmail: string;
  /** The address was found in the bank's own material. */
  isEmailPublished: boolean;
  /** The path to a reversal in the bank's app, when it is known. */
  reversalPath: string | null;
  phoneNumber: string | null;
  csvInstructions: string;
}

const STATEMENTS_INSTRUCTIONS = 'In online banking, look under Statements and download one as CSV.';
const HISTORY_INSTRUCTIONS =
  'In online banking, open your account’s Transaction History and look for Download, then CSV.';
const GENERAL_INSTRUCTIONS =
  'In your bank’s app or online banking, look under Statements or Transaction History for a CSV download.';

const OTHER_BANK: Bank = {
  id: 'other',
  name: 'Another bank',
  disputesEmail: '',
  isEmailPublished: false,
  reversalPath: null,
  phoneNumber: null,
  csvInstructions: GENERAL_INSTRUCTIONS,
};

export const BANKS: readonly Bank[] = [
  {
    id: 'absa',
    name: 'Absa',
    disputesEmail: 'actionline@absa.co.za',
    isEmailPublished: false,
    reversalPath: 'Menu, Debit orders, Reverse payment',
    phoneNumber: '0860 008 600',
    csvInstructions: STATEMENTS_INSTRUCTIONS,
  },
  {
    ...OTHER_BANK,
    id: 'africanBank',
    name: 'African Bank',
    disputesEmail: 'CExperience@africanbank.co.za',
    phoneNumber: '0861 111 011',
  },
  {
    ...OTHER_BANK,
    id: 'bankZero',
    name: 'Bank Zero',
    disputesEmail: 'info@bankzero.co.za',
    isEmailPublished: true,
    csvInstructions:
      'The app gives an Excel file. Open it in a spreadsheet app and save it as CSV.',
  },
  {
    id: 'capitec',
    name: 'Capitec',
    disputesEmail: 'ClientCare@capitecbank.co.za',
    isEmailPublished: true,
    reversalPath: 'Transact, Debit Orders',
    phoneNumber: '0860 10 20 43',
    csvInstructions: 'In the app, look under Statements and choose CSV.',
  },
  {
    ...OTHER_BANK,
    id: 'discovery',
    name: 'Discovery Bank',
    csvInstructions: 'In the app, open Smart Search and look for Export.',
  },
  {
    id: 'fnb',
    name: 'FNB',
    disputesEmail: 'care@fnb.co.za',
    isEmailPublished: true,
    reversalPath: 'your account, My Debit Orders, Reverse',
    phoneNumber: '087 575 9404',
    csvInstructions: `${HISTORY_INSTRUCTIONS} If you get a ZIP file, open it first.`,
  },
  { ...OTHER_BANK, id: 'goTyme', name: 'GoTyme (TymeBank)', phoneNumber: '0860 999 119' },
  { ...OTHER_BANK, id: 'investec', name: 'Investec', csvInstructions: HISTORY_INSTRUCTIONS },
  {
    id: 'nedbank',
    name: 'Nedbank',
    disputesEmail: 'clientfeedback@nedbank.co.za',
    isEmailPublished: false,
    reversalPath: 'your account, Debit Orders',
    phoneNumber: '0860 555 111',
    csvInstructions: STATEMENTS_INSTRUCTIONS,
  },
  {
    id: 'standardBank',
    name: 'Standard Bank',
    disputesEmail: 'information@standardbank.co.za',
    isEmailPublished: false,
    reversalPath: 'Manage, Debit Orders',
    phoneNumber: '0860 123 000',
    csvInstructions: STATEMENTS_INSTRUCTIONS,
  },
  OTHER_BANK,
];

export function getBank(bankId: string): Bank {
  return BANKS.find((bank) => bank.id === bankId) ?? OTHER_BANK;
}

export function isListedBank(bank: Bank): boolean {
  return bank !== OTHER_BANK;
}

/** Returns the name to use inside a sentence: "FNB", or "your bank" for an unlisted one. */
export function getBankLabel(bank: Bank): string {
  return isListedBank(bank) ? bank.name : 'your bank';
}
