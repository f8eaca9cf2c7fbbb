import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard } from '../../components/Card';
import { PencilIcon, SendIcon, Undo2Icon, type LucideIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { IconTile } from '../../components/Tile';
import { formatDayMonthYear, formatTimestampDate } from '../../domain/dateFormat';
import type { Dispute } from '../../domain/dispute/types';
import { formatRand } from '../../domain/money';
import { useAppSelector } from '../../hooks/useStore';
import { selectDebitDisputes } from '../../state/selectors';
import { colors } from '../../theme/colors';

export function DisputesSection({ debitId }: { debitId: string }): ReactElement | null {
  const navigation = useNavigation();
  const disputes = useAppSelector((state) => selectDebitDisputes(state, debitId));
  if (disputes.length === 0) return null;

  const openDispute = ({ id, sent }: Dispute): void =>
    sent
      ? navigation.navigate('SentDispute', { debitId, disputeId: id })
      : navigation.navigate('Dispute', { debitId });

  return (
    <ListCard accentColor={colors.link}>
      {disputes.map((dispute) => {
        const { title, icon, color } = describeDispute(dispute);
        return (
          <ListRow
            key={dispute.id}
            title={title}
            subtitle={`${formatRand(dispute.chargeAmountCents)} on ${formatDayMonthYear(dispute.chargeDate)}`}
            leading={<IconTile icon={icon} color={color} />}
            onPress={() => openDispute(dispute)}
          />
        );
      })}
    </ListCard>
  );
}

function describeDispute({ sentAt, withdrawnAt }: Dispute): {
  title: string;
  icon: LucideIcon;
  color: string;
} {
  if (withdrawnAt)
    return { title: 'Dispute withdrawn', icon: Undo2Icon, color: colors.textSecondary };
  if (sentAt)
    return {
      title: `Disputed on ${formatTimestampDate(sentAt)}`,
      icon: SendIcon,
      color: colors.link,
    };
  return { title: 'Draft dispute, not sent', icon: PencilIcon, color: colors.link };
}
