import { randomUUID } from 'expo-crypto';
import { openDatabaseSync } from 'expo-sqlite';

import type { Services } from '../types';
import { deviceService } from './deviceService';
import { fileService } from './fileService';
import { mailService } from './mailService';
import { createReminderScheduler } from './reminderScheduler';

const DATABASE_FILE_NAME = 'wagter.db';

export function createExpoServices(): Services {
  return {
    // plugins/withPrivacy.js excludes expo-sqlite's default directory from iOS backups.
    openDatabase: () => openDatabaseSync(DATABASE_FILE_NAME),
    getNow: () => new Date(),
    createId: randomUUID,
    reminderScheduler: createReminderScheduler(),
    mail: mailService,
    files: fileService,
    device: deviceService,
  };
}
