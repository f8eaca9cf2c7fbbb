import type { ReactElement } from 'react';

import type { CalendarDate } from '../domain/calendarDate';
import { formatCount } from '../domain/countFormat';
import { formatDayMonth } from '../domain/dateFormat';
import type { RecurringDebit } from '../domain/debit';
import { DISPUTE_WINDOW_DAYS, getDisputeWindow } from '../domain/dispute/disputeRules';
import { useAppSelector } from '../hooks/useStore';
import { selectToday } from '../state/selectors';
import { colors } from '../theme/colors';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';
import { Column, Row } from './Stack';

interface DisputeDeadlineProps {
  debit: RecurringDebit;
  chargeDate: CalendarDate;
}

export function DisputeDeadline({ debit, chargeDate }: DisputeDeadlineProps): ReactElement {
  const today = useAppSelector(selectToday);
  const disputeWindow = getDisputeWindow(debit, chargeDate, today);
  if (!disputeWindow) {
    return (
      <AppText variant="caption">
        {debit.kind === 'card'
          ? 'This is a card charge, so a dispute asks for a chargeback.'
          : 'This is a bank fee, so a dispute asks for a refund.'}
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
    <Column gap={6}>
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
    </Column>
  );
}
