import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatUpcomingDate, getCadenceLabel } from '../../components/debitLabels';
import { DebitRow } from '../../components/DebitRow';
import { LockIcon } from '../../components/icons';
import type { CalendarDate } from '../../domain/calendarDate';
import { formatCount } from '../../domain/countFormat';
import { formatNearbyDate } from '../../domain/dateFormat';
import type { RecurringDebit } from '../../domain/debit';
import { getDisputeWindow } from '../../domain/dispute/disputeRules';
import { isStopped } from '../../domain/flags/flagStatus';
import type { WatchlistItem } from '../../domain/watchlist';
import { useDebitStateChange } from '../../hooks/useDebitStateChange';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../state/selectors';

export function WatchlistRow({ debit, openFlags }: WatchlistItem): ReactElement {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const changeDebitState = useDebitStateChange();
  const lockAction = {
    label: 'Lock',
    icon: LockIcon,
    onAction: () => changeDebitState(debit, 'locked'),
  };
  return (
    <DebitRow
      merchantName={debit.merchantName}
      amountCents={debit.lastAmountCents}
      caption={describeStatus(debit, today)}
      amountCaption={describeTiming(debit, today)}
      flags={openFlags}
      onPress={() => navigation.navigate('DebitDetail', { debitId: debit.id })}
      swipeAction={debit.state === 'active' && !isStopped(debit) ? lockAction : undefined}
    />
  );
}

function describeStatus(debit: RecurringDebit, today: CalendarDate): string {
  const cadenceLabel = getCadenceLabel(debit);
  if (debit.state === 'cancelled') return 'Cancelled';
  if (debit.state === 'disputed') return `${cadenceLabel} · Disputed`;
  if (isStopped(debit)) return 'Stopped';
  if (debit.state === 'locked') return `${cadenceLabel} · Locked`;
  return debit.cadence
    ? cadenceLabel
    : `${cadenceLabel} · ${formatNearbyDate(debit.lastDate, today)}`;
}

function describeTiming(debit: RecurringDebit, today: CalendarDate): string | undefined {
  if (debit.nextDate && debit.state !== 'cancelled')
    return formatUpcomingDate(debit.nextDate, today);
  if (debit.cadence || debit.state !== 'active')
    return `Last ${formatNearbyDate(debit.lastDate, today)}`;
  const dayCount = getDisputeWindow(debit, debit.lastDate, today)?.remainingDayCount;
  if (dayCount === undefined || dayCount < 0) return undefined;
  return dayCount === 0 ? 'Last day to dispute' : `${formatCount(dayCount, 'day')} to dispute`;
}
