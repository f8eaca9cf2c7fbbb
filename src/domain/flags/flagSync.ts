import type { Timestamp } from '../calendarDate';
import type { Flag, FlagFinding } from './types';

interface FlagSyncInput {
  debitId: string;
  findings: readonly FlagFinding[];
  savedFlags: readonly Flag[];
  now: Timestamp;
  createId: () => string;
}

/**
 * Returns a debit's flags for its current findings. A finding with unchanged evidence keeps the
 * saved flag's id and dismissal; any other becomes a new, undismissed flag.
 */
export function syncFlags({ debitId, findings, savedFlags, now, createId }: FlagSyncInput): Flag[] {
  return findings.map((finding) => {
    const savedFlag = savedFlags.find(
      ({ type, evidenceKey }) => type === finding.type && evidenceKey === finding.evidenceKey,
    );
    return savedFlag
      ? { ...savedFlag, ...finding }
      : { ...finding, id: createId(), debitId, createdAt: now, dismissed: false };
  });
}
