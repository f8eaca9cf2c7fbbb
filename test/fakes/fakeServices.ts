import type { SqlDatabase } from '../../src/database/sqlDatabase';
import type {
  DeviceService,
  FileService,
  MailMessage,
  MailOutcome,
  MailService,
  Services,
} from '../../src/services/types';
import { createFakeReminderScheduler, type FakeReminderScheduler } from './fakeReminderScheduler';

interface FakeMailService extends MailService {
  outcome: MailOutcome;
  composedMessages: MailMessage[];
}

interface FakeFileService extends FileService {
  /** The file that the user picks next. Null cancels the pick, and an error fails the read. */
  nextPick: { fileName: string; bytes: Uint8Array } | Error | null;
  isSharingAvailable: boolean;
  cachedExport: { fileName: string; jsonText: string } | null;
}

interface FakeDeviceService extends DeviceService {
  clipboardText: string | null;
  sharedText: string | null;
  systemSettingsOpenCount: number;
  playedHaptics: string[];
  emitForeground(): void;
}

export interface FakeServices extends Services {
  now: Date;
  reminderScheduler: FakeReminderScheduler;
  mail: FakeMailService;
  files: FakeFileService;
  device: FakeDeviceService;
}

/** Creates in-memory services whose replies can be set and whose output can be read. */
export function createFakeServices(database: SqlDatabase, now: Date): FakeServices {
  const services: FakeServices = {
    now,
    openDatabase: () => database,
    getNow: () => services.now,
    createId: () => globalThis.crypto.randomUUID(),
    reminderScheduler: createFakeReminderScheduler(() => services.getNow()),
    mail: createFakeMailService(),
    files: createFakeFileService(),
    device: createFakeDeviceService(),
  };
  return services;
}

function createFakeMailService(): FakeMailService {
  const mail: FakeMailService = {
    outcome: 'sent',
    composedMessages: [],
    async composeMail(message) {
      if (mail.outcome !== 'unavailable') mail.composedMessages.push(message);
      return mail.outcome;
    },
  };
  return mail;
}

function createFakeFileService(): FakeFileService {
  const deleteExport = async (): Promise<void> => {
    files.cachedExport = null;
  };
  const files: FakeFileService = {
    nextPick: null,
    isSharingAvailable: true,
    cachedExport: null,
    async pickFile(maxSizeBytes) {
      const { nextPick } = files;
      if (nextPick === null) return { status: 'cancelled' };
      if (nextPick instanceof Error) throw nextPick;
      if (nextPick.bytes.length > maxSizeBytes) return { status: 'tooLarge' };
      return { status: 'picked', ...nextPick };
    },
    async shareExport(fileName, jsonText) {
      files.cachedExport = { fileName, jsonText };
      return files.isSharingAvailable ? 'shared' : 'unavailable';
    },
    deleteExport,
    deleteCachedFiles: deleteExport,
  };
  return files;
}

function createFakeDeviceService(): FakeDeviceService {
  const foregroundListeners = new Set<() => void>();
  const device: FakeDeviceService = {
    clipboardText: null,
    sharedText: null,
    systemSettingsOpenCount: 0,
    playedHaptics: [],
    async copyText(text) {
      device.clipboardText = text;
    },
    async shareText(text) {
      device.sharedText = text;
    },
    async openSystemSettings() {
      device.systemSettingsOpenCount += 1;
    },
    playHaptic: (kind) => void device.playedHaptics.push(kind),
    hideSplashScreen: () => undefined,
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => void foregroundListeners.delete(listener);
    },
    emitForeground: () => foregroundListeners.forEach((listener) => listener()),
  };
  return device;
}
