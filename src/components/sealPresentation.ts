import type { SealId } from '../domain/seals';
import {
  DogIcon,
  EyeIcon,
  FileSearchIcon,
  KeyRoundIcon,
  LandmarkIcon,
  LockIcon,
  ScissorsIcon,
  SendIcon,
  type LucideIcon,
} from './icons';

interface SealPresentation {
  name: string;
  criterion: string;
  earnedMessage: string;
  icon: LucideIcon;
}

export const SEAL_PRESENTATIONS: Record<SealId, SealPresentation> = {
  firstLock: {
    name: 'First Lock',
    criterion: 'Lock your first debit',
    earnedMessage: 'Your first debit is in the vault.',
    icon: LockIcon,
  },
  watchdog: {
    name: 'Watchdog',
    criterion: 'Raise your first flag',
    earnedMessage: 'Your first flag was raised.',
    icon: DogIcon,
  },
  auditor: {
    name: 'Auditor',
    criterion: 'Import 3 statements',
    earnedMessage: 'You have imported 3 statements.',
    icon: FileSearchIcon,
  },
  disputer: {
    name: 'Disputer',
    criterion: 'Send your first dispute',
    earnedMessage: 'Your first dispute is on its way.',
    icon: SendIcon,
  },
  vigilant: {
    name: 'Vigilant',
    criterion: 'Handle all flags, 5 or more',
    earnedMessage: 'You have handled every flag.',
    icon: EyeIcon,
  },
  steelResolve: {
    name: 'Steel Resolve',
    criterion: 'Cancel 5 debits',
    earnedMessage: 'You have cancelled 5 debits.',
    icon: ScissorsIcon,
  },
  treasury: {
    name: 'Treasury',
    criterion: 'Import 12 months',
    earnedMessage: 'Wagter now knows 12 months of your account.',
    icon: LandmarkIcon,
  },
  vaultKeeper: {
    name: 'Vault Keeper',
    criterion: 'Lock 10 debits',
    earnedMessage: 'Ten debits are in your vault.',
    icon: KeyRoundIcon,
  },
};
