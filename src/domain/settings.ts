import { getBank } from './banks';

export interface Settings {
  holderName: string;
  /** Null until the user has been asked; empty when they left it out. */
  accountNumber: string | null;
  bankId: string;
  disputesEmail: string;
  /** The bank publishes the address, or the user typed or checked it. */
  isDisputesEmailConfirmed: boolean;
  paydayDay: number;
  /** "HH:mm". */
  reminderTime: string;
  notificationsEnabled: boolean;
  onboarded: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  holderName: '',
  accountNumber: null,
  bankId: 'other',
  disputesEmail: '',
  isDisputesEmailConfirmed: false,
  paydayDay: 25,
  reminderTime: '07:00',
  notificationsEnabled: true,
  onboarded: false,
};

/** Returns the changes that select `bankId` and prefill its disputes address. */
export function getBankDefaults(bankId: string): Partial<Settings> {
  const { disputesEmail, isEmailPublished } = getBank(bankId);
  return { bankId, disputesEmail, isDisputesEmailConfirmed: isEmailPublished };
}

export function hasCustomDisputesEmail({ bankId, disputesEmail }: Settings): boolean {
  return disputesEmail !== '' && disputesEmail !== getBank(bankId).disputesEmail;
}
