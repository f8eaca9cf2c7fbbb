import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChevronsUpDownIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { Monogram } from '../../components/Tile';
import { formatCount } from '../../domain/countFormat';
import { formatDayMonth, formatDayMonthYear } from '../../domain/dateFormat';
import type { Charge, RecurringDebit } from '../../domain/debit';
import { DISPUTE_WINDOW_DAYS, getDisputeWindow } from '../../domain/dispute/disputeRules';
import { formatRand } from '../../domain/money';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../state/selectors';
import { colors } from '../../theme/colors';
import { metrics } from '../../theme/metrics';

interface DisputedChargeCardProps {
  debit: RecurringDebit;
  charge: Charge;
  onChooseCharge?: () => void;
}

export function DisputedChargeCard({
  debit,
  charge,
  onChooseCharge,
}: DisputedChargeCardProps): ReactElement {
  const amountText = formatRand(charge.amountCents);
  const dateText = formatDayMonthYear(charge.date);
  return (
    <Card style={styles.card}>
      <ListRow
        title={debit.merchantName}
        subtitle={dateText}
        aria-label={`Charge, ${amountText} on ${dateText}`}
        leading={<Monogram name={debit.merchantName} />}
        trailing={
          <Row gap={8}>
            <AppText variant="amount">{amountText}</AppText>
            {onChooseCharge && <ChevronsUpDownIcon size={17} color={colors.link} />}
          </Row>
        }
        onPress={onChooseCharge}
      />
      <Column gap={6} style={styles.deadline}>
        <Deadline debit={debit} charge={charge} />
      </Column>
    </Card>
  );
}

function Deadline({
  debit,
  charge,
}: Pick<DisputedChargeCardProps, 'debit' | 'charge'>): ReactElement {
  const today = useAppSelector(selectToday);
  const disputeWindow = getDisputeWindow(debit, charge.date, today);
  if (!disputeWindow) {
    return (
      <AppText variant="caption">
        {debit.kind === 'card'
          ? 'This is a card charge, so the letter asks for a chargeback.'
          : 'This is a bank fee, so the letter asks for a refund.'}
      </AppText>
    );
  }
  const { lastDate, remainingDayCount } = disputeWindow;
  if (remainingDayCount < 0) {
    return (
      <AppText variant="caption" color={colors.flag}>
        This debit is over {DISPUTE_WINDOW_DAYS} days old, so your bank probably can’t reverse it
        any more. The collector can still refund it.
      </AppText>
    );
  }
  return (
    <>
      <ProgressBar
        fraction={1 - remainingDayCount / DISPUTE_WINDOW_DAYS}
        color={colors.gold}
        accessibilityLabel="Dispute period used"
      />
      <Row gap={4} justify="space-between" wrap>
        <AppText variant="captionStrong" color={colors.gold}>
          {remainingDayCount === 0
            ? 'Last day to dispute'
            : `${formatCount(remainingDayCount, 'day')} left to dispute`}
        </AppText>
        <AppText variant="caption">until {formatDayMonth(lastDate)}</AppText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: 3 },
  deadline: { paddingHorizontal: metrics.cardPadding, paddingBottom: metrics.cardPadding },
});
