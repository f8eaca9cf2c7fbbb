import { ensureString } from 'ensure-string';

import type { Timestamp } from './calendarDate';
import { exportContentSchema, exportHeaderSchema, type ExportTables } from './exportSchema';
import type { FileRefusal } from './statement/types';

const EXPORT_SCHEMA_VERSION = 1;
const MAX_EXPORT_MEGABYTES = 150;

export const MAX_EXPORT_BYTES = MAX_EXPORT_MEGABYTES * 1024 * 1024;

export interface ExportContent extends ExportTables {
  exportedAt: Timestamp;
}

export const RESTORE_REFUSALS = {
  tooLarge: {
    message: 'This file is too large to be a Wagter export.',
    detail: `The limit is ${MAX_EXPORT_MEGABYTES} MB. Choose the .json file that Export JSON made.`,
  },
  unreadable: {
    message: 'This file couldn’t be opened.',
    detail: 'If it is in cloud storage, download it to this phone and try again.',
  },
  foreign: {
    message: 'This file isn’t a Wagter export.',
    detail: 'Choose the .json file that Export JSON made. Bank statements go in through Import.',
  },
  newer: {
    message: 'This export comes from a newer version of Wagter.',
    detail: 'Update Wagter, then try again.',
  },
  damaged: {
    message: 'This export is damaged.',
    detail: 'Part of it is missing or was changed. Try another copy, or export it again.',
  },
} satisfies Record<string, FileRefusal>;

export function serializeExport(content: ExportContent): string {
  return JSON.stringify({ app: 'wagter', schemaVersion: EXPORT_SCHEMA_VERSION, ...content });
}

export function parseExport(
  bytes: Uint8Array,
): { content: ExportContent } | { refusal: FileRefusal } {
  const text = ensureString(bytes);
  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch {
    const isTruncatedExport = /^\s*\{\s*"app":\s*"wagter"/.test(text);
    return { refusal: isTruncatedExport ? RESTORE_REFUSALS.damaged : RESTORE_REFUSALS.foreign };
  }
  const header = exportHeaderSchema.safeParse(document);
  if (!header.success) return { refusal: RESTORE_REFUSALS.foreign };
  if (header.data.schemaVersion > EXPORT_SCHEMA_VERSION) return { refusal: RESTORE_REFUSALS.newer };
  const content = exportContentSchema.safeParse(document);
  return content.success ? { content: content.data } : { refusal: RESTORE_REFUSALS.damaged };
}
