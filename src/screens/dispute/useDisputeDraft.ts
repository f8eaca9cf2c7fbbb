import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Charge } from '../../domain/debit';
import { composeDisputeLetter } from '../../domain/dispute/disputeLetter';
import { suggestDisputeReason } from '../../domain/dispute/disputeRules';
import type { DisputeDraft, DisputeReason } from '../../domain/dispute/types';
import type { WatchlistItem } from '../../domain/watchlist';
import { useCommit } from '../../hooks/useCommit';
import { useAppSelector } from '../../hooks/useStore';
import { discardDisputeDraft, markDisputeSent, saveDisputeDraft } from '../../state/disputeThunks';
import { selectDebitDisputes, selectSettings } from '../../state/selectors';

const AUTOSAVE_DELAY_MS = 500;

export interface DisputeChoices {
  charge: Charge;
  reason: DisputeReason;
  isStopRequested: boolean;
  /** Null while the letter is the generated one, which follows the other choices. */
  editedBody: string | null;
}

interface DisputeDraftEditor {
  choices: DisputeChoices;
  body: string;
  changeChoices: (changes: Partial<DisputeChoices>) => void;
  /** Undefined until a draft has been saved. */
  discardDraft?: (onDiscarded: () => void) => void;
  markSent: (sentBody: string, onSaved: (disputeId: string) => void) => void;
}

/** Edits a debit's draft. Changes are saved shortly after typing stops, and on leaving the screen. */
export function useDisputeDraft(
  { debit, openFlags }: WatchlistItem,
  charges: Charge[],
  suggestedCharge: Charge,
): DisputeDraftEditor {
  const commit = useCommit();
  const settings = useAppSelector(selectSettings);
  const savedDraft = useAppSelector((state) =>
    selectDebitDisputes(state, debit.id).find(({ sent }) => !sent),
  );
  const hasUnsavedChangesRef = useRef(false);
  const [choices, setChoices] = useState<DisputeChoices>(() => ({
    charge: (savedDraft && findDraftCharge(savedDraft, charges)) ?? suggestedCharge,
    reason: savedDraft?.reason ?? suggestDisputeReason(debit, openFlags),
    isStopRequested: savedDraft?.isStopRequested ?? false,
    editedBody: savedDraft?.isBodyEdited ? savedDraft.body : null,
  }));

  const { charge, reason, isStopRequested, editedBody } = choices;
  const body =
    editedBody ?? composeDisputeLetter({ debit, charge, reason, isStopRequested, settings });
  const draft: DisputeDraft = {
    debitId: debit.id,
    transactionId: charge.id,
    chargeDate: charge.date,
    chargeAmountCents: -charge.amountCents,
    reason,
    isStopRequested,
    body,
    isBodyEdited: editedBody !== null,
  };

  const saveChanges = useEffectEvent(() => {
    if (!hasUnsavedChangesRef.current) return;
    commit(saveDisputeDraft(draft), () => (hasUnsavedChangesRef.current = false));
  });

  useEffect(() => {
    const timeoutId = setTimeout(() => saveChanges(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [choices]);

  useEffect(() => () => saveChanges(), []);

  return {
    choices,
    body,
    changeChoices(changes) {
      hasUnsavedChangesRef.current = true;
      setChoices((previousChoices) => ({ ...previousChoices, ...changes }));
    },
    discardDraft:
      savedDraft &&
      ((onDiscarded) =>
        commit(discardDisputeDraft(debit.id), () => {
          hasUnsavedChangesRef.current = false;
          onDiscarded();
        })),
    markSent(sentBody, onSaved) {
      commit(markDisputeSent({ ...draft, body: sentBody }), (disputeId) => {
        hasUnsavedChangesRef.current = false;
        onSaved(disputeId);
      });
    },
  };
}

/** An undone import clears `transactionId`, and importing the file again gives the charge a new id. */
function findDraftCharge(draft: DisputeDraft, charges: Charge[]): Charge | undefined {
  return charges.find(({ id, date, amountCents }) =>
    draft.transactionId
      ? id === draft.transactionId
      : date === draft.chargeDate && -amountCents === draft.chargeAmountCents,
  );
}
