import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button, LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { SendIcon, Undo2Icon } from '../../components/icons';
import { GlowingIcon, MessageView } from '../../components/MessageView';
import { MissingDebitView } from '../../components/MissingDebitView';
import { ScrollColumn, StackScreen } from '../../components/Screen';
import { Section } from '../../components/SectionHeader';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { formatTimestampDate } from '../../domain/dateFormat';
import { useCommit } from '../../hooks/useCommit';
import { useAppSelector } from '../../hooks/useStore';
import type { StackRouteProps } from '../../navigation/routes';
import { withdrawDispute } from '../../state/disputeThunks';
import { selectDebitDisputes, selectWatchlistItem } from '../../state/selectors';
import { colors } from '../../theme/colors';
import { BankRouteBanner } from './DisputeGuidance';

export function SentDisputeScreen({
  navigation,
  route,
}: StackRouteProps<'SentDispute'>): ReactElement {
  const { debitId, disputeId } = route.params;
  const commit = useCommit();
  const debit = useAppSelector((state) => selectWatchlistItem(state, debitId)?.debit);
  const dispute = useAppSelector((state) =>
    selectDebitDisputes(state, debitId).find(({ id }) => id === disputeId),
  );
  const [isWithdrawOpen, setIsWithdrawOpen] = useState(false);
  if (!debit || !dispute?.sentAt) return <MissingDebitView />;

  const { sentAt, withdrawnAt, body } = dispute;
  const closeSheet = (): void => setIsWithdrawOpen(false);
  return (
    <StackScreen footer={<Button label="Done" onPress={navigation.goBack} />}>
      <ScrollColumn>
        {withdrawnAt ? (
          <MessageView
            picture={<GlowingIcon icon={Undo2Icon} color={colors.textSecondary} />}
            title="Dispute withdrawn"
            message={`Sent on ${formatTimestampDate(sentAt)} and withdrawn on ${formatTimestampDate(withdrawnAt)}.`}
          />
        ) : (
          <>
            <MessageView
              picture={<GlowingIcon icon={SendIcon} color={colors.success} />}
              title="Dispute sent"
              message={`You disputed ${debit.merchantName} on ${formatTimestampDate(sentAt)}. Keep the reference number that the bank gives you.`}
            />
            <BankRouteBanner kind={debit.kind} />
          </>
        )}
        <Section title="Your letter">
          <Card>
            <AppText selectable>{body}</AppText>
          </Card>
        </Section>
        {!withdrawnAt && (
          <>
            <AppText variant="caption" selectable>
              If the bank doesn’t resolve it, contact the National Financial Ombud on 0860 800 900
              or at info@nfosa.co.za.
            </AppText>
            <LinkButton
              label="Withdraw dispute"
              icon={Undo2Icon}
              onPress={() => setIsWithdrawOpen(true)}
            />
          </>
        )}
      </ScrollColumn>
      {isWithdrawOpen && (
        <ConfirmSheet
          title="Withdraw this dispute?"
          message="This only changes Wagter, so tell your bank as well. The letter stays on the debit."
          confirmLabel="Withdraw"
          confirmVariant="danger"
          onConfirm={() => commit(withdrawDispute(dispute), closeSheet)}
          onClose={closeSheet}
        />
      )}
    </StackScreen>
  );
}
