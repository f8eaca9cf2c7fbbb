import { useState, type ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { LinkButton } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Trash2Icon, UserIcon } from '../../components/icons';
import { ValueRow } from '../../components/ListRow';
import { OptionList } from '../../components/OptionList';
import { ScrollColumn, StackScreen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { DisputesEmailSheet } from '../../components/sheets/DisputesEmailSheet';
import { HolderSheet } from '../../components/sheets/HolderSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { maskCardNumbers } from '../../domain/cardNumber';
import { formatDayMonthYear } from '../../domain/dateFormat';
import type { Charge } from '../../domain/debit';
import { composeDisputeSubject } from '../../domain/dispute/disputeLetter';
import { DISPUTE_REASONS, type DisputeReason } from '../../domain/dispute/types';
import { formatRand } from '../../domain/money';
import type { WatchlistItem } from '../../domain/watchlist';
import { useAppSelector } from '../../hooks/useStore';
import { selectSettings } from '../../state/selectors';
import { colors } from '../../theme/colors';
import { BankRouteBanner, DisputeCautions } from './DisputeGuidance';
import { DisputedChargeCard } from './DisputedChargeCard';
import { LetterEditor } from './LetterEditor';
import { SendActions } from './SendActions';
import { useDisputeDraft, type DisputeChoices } from './useDisputeDraft';

const MAX_LISTED_CHARGE_COUNT = 24;

const REASON_LABELS: Record<DisputeReason, string> = {
  notAuthorised: 'I did not authorise it',
  wrongAmountOrDate: 'Wrong amount or date',
  alreadyStopped: 'I had already stopped it',
  contractCancelled: 'I cancelled the contract',
};

interface DisputeEditorProps {
  item: WatchlistItem;
  /** Newest first. */
  charges: Charge[];
  suggestedCharge: Charge;
  onSent: (disputeId: string) => void;
  onDiscarded: () => void;
}

export function DisputeEditor({
  item,
  charges,
  suggestedCharge,
  onSent,
  onDiscarded,
}: DisputeEditorProps): ReactElement {
  const { debit } = item;
  const { holderName, disputesEmail } = useAppSelector(selectSettings);
  const { choices, body, changeChoices, discardDraft, markSent } = useDisputeDraft(
    item,
    charges,
    suggestedCharge,
  );
  const [sheetName, setSheetName] = useState<
    'charge' | 'reason' | 'email' | 'holder' | 'discard' | null
  >(null);
  const [pendingChanges, setPendingChanges] = useState<Partial<DisputeChoices> | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const outgoingBody = maskCardNumbers(body);

  /** Applies a change that alters the letter, asking first when the user has edited it. */
  const requestChange = (changes: Partial<DisputeChoices>): void => {
    closeSheet();
    if (choices.editedBody === null) changeChoices(changes);
    else setPendingChanges(changes);
  };

  const applyPendingChanges = (editedBody: string | null): void => {
    changeChoices({ ...pendingChanges, editedBody });
    setPendingChanges(null);
  };

  return (
    <StackScreen
      footer={
        <SendActions
          subject={composeDisputeSubject(debit, choices.charge)}
          body={outgoingBody}
          onSent={() => markSent(outgoingBody, onSent)}
        />
      }
    >
      <ScrollColumn>
        <DisputedChargeCard
          debit={debit}
          charge={choices.charge}
          onChooseCharge={charges.length > 1 ? () => setSheetName('charge') : undefined}
        />
        <ListCard>
          <ValueRow
            isChoice
            label="Reason"
            value={REASON_LABELS[choices.reason]}
            onPress={() => setSheetName('reason')}
          />
          <ValueRow
            label="To"
            value={disputesEmail || 'Add an address'}
            valueColor={disputesEmail ? undefined : colors.link}
            onPress={() => setSheetName('email')}
          />
          <SwitchRow
            label="Also stop future debits"
            isOn={choices.isStopRequested}
            onChange={(isStopRequested) => requestChange({ isStopRequested })}
          />
        </ListCard>
        {holderName === '' && (
          <Banner
            icon={UserIcon}
            color={colors.flag}
            title="Your name is missing"
            message="The bank needs it to find your account."
            action={{ label: 'Add name', onPress: () => setSheetName('holder') }}
          />
        )}
        <BankRouteBanner kind={debit.kind} />
        <LetterEditor
          body={body}
          onChangeBody={(editedBody) => changeChoices({ editedBody })}
          onReset={choices.editedBody === null ? undefined : () => setPendingChanges({})}
        />
        <DisputeCautions kind={debit.kind} />
        {discardDraft && (
          <LinkButton
            label="Discard draft"
            icon={Trash2Icon}
            onPress={() => setSheetName('discard')}
          />
        )}
      </ScrollColumn>

      {sheetName === 'charge' && (
        <Sheet title="Which charge?" onClose={closeSheet}>
          <OptionList
            options={charges
              .slice(0, MAX_LISTED_CHARGE_COUNT)
              .map(({ id, date, amountCents, isReturned }) => ({
                value: id,
                title: `${formatRand(amountCents)} on ${formatDayMonthYear(date)}`,
                subtitle: isReturned ? 'Already returned to you' : undefined,
              }))}
            selectedValues={[choices.charge.id]}
            onSelect={(chargeId) =>
              requestChange({ charge: charges.find(({ id }) => id === chargeId) ?? choices.charge })
            }
          />
        </Sheet>
      )}
      {sheetName === 'reason' && (
        <Sheet title="Why are you disputing it?" onClose={closeSheet}>
          <OptionList
            options={DISPUTE_REASONS.map((reason) => ({
              value: reason,
              title: REASON_LABELS[reason],
            }))}
            selectedValues={[choices.reason]}
            onSelect={(reason) => requestChange({ reason })}
          />
        </Sheet>
      )}
      {sheetName === 'email' && <DisputesEmailSheet onSaved={closeSheet} onClose={closeSheet} />}
      {sheetName === 'holder' && (
        <HolderSheet onSaved={() => requestChange({})} onClose={closeSheet} />
      )}
      {sheetName === 'discard' && (
        <ConfirmSheet
          title="Discard this draft?"
          message="Your choices and edits are lost. Nothing has been sent."
          confirmLabel="Discard"
          confirmVariant="danger"
          onConfirm={() => discardDraft?.(onDiscarded)}
          onClose={closeSheet}
        />
      )}
      {pendingChanges && (
        <ConfirmSheet
          title="Rewrite the letter?"
          message="Rewriting matches the letter to your details above, and discards your edits. If you keep it, update the wording yourself."
          confirmLabel="Rewrite letter"
          onConfirm={() => applyPendingChanges(null)}
          declineLabel="Keep my letter"
          onDecline={() => applyPendingChanges(choices.editedBody)}
          onClose={() => setPendingChanges(null)}
        />
      )}
    </StackScreen>
  );
}
