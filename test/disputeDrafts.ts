import type { Snapshot } from '../src/database/snapshot';
import type { DisputeDraft } from '../src/domain/dispute/types';

/** Drafts a dispute of the last charge in `snapshot`. */
export function createDraft({ charges }: Snapshot): DisputeDraft {
  const { id, debitId, date, amountCents } = charges.at(-1)!;
  return {
    debitId,
    transactionId: id,
    chargeDate: date,
    chargeAmountCents: -amountCents,
    reason: 'notAuthorised',
    isStopRequested: false,
    body: 'Please reverse it.',
    isBodyEdited: true,
  };
}
