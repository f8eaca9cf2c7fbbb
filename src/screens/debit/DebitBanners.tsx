import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { FLAG_PRESENTATIONS } from '../../components/flagPresentation';
import {
  CirclePauseIcon,
  CircleQuestionMarkIcon,
  LockIcon,
  ScissorsIcon,
  Undo2Icon,
} from '../../components/icons';
import { formatDayMonthYear, formatTimestampDate } from '../../domain/dateFormat';
import type { RecurringDebit } from '../../domain/debit';
import { isStopped } from '../../domain/flags/flagStatus';
import type { Flag } from '../../domain/flags/types';
import type { WatchlistItem } from '../../domain/watchlist';
import { useCommit } from '../../hooks/useCommit';
import { useToast } from '../../hooks/useToast';
import { setFlagDismissed } from '../../state/debitThunks';
import { colors } from '../../theme/colors';

interface DebitBannersProps {
  item: WatchlistItem;
  hasCharges: boolean;
}

export function DebitBanners({
  item: { debit, openFlags },
  hasCharges,
}: DebitBannersProps): ReactElement {
  const commit = useCommit();
  const showToast = useToast();

  const dismissFlag = ({ id, title }: Flag): void =>
    commit(setFlagDismissed(id, true), () =>
      showToast({
        message: `Dismissed “${title}”.`,
        onUndo: () => commit(setFlagDismissed(id, false)),
      }),
    );

  return (
    <>
      {openFlags.map((flag) => (
        <Banner
          key={flag.id}
          {...FLAG_PRESENTATIONS[flag.type]}
          title={flag.title}
          message={flag.reason}
          action={{
            label: 'Dismiss',
            accessibilityLabel: `Dismiss ${flag.title}`,
            onPress: () => dismissFlag(flag),
          }}
        />
      ))}
      {hasCharges ? (
        <StatusBanner debit={debit} hasOpenFlags={openFlags.length > 0} />
      ) : (
        <Banner
          icon={Undo2Icon}
          color={colors.textSecondary}
          title="Its import was undone"
          message="Wagter kept this debit because you had acted on it. Import the statement again, or delete the debit."
        />
      )}
    </>
  );
}

function StatusBanner({
  debit,
  hasOpenFlags,
}: {
  debit: RecurringDebit;
  hasOpenFlags: boolean;
}): ReactElement | null {
  const { state, stateChangedAt, cadence, lastDate } = debit;
  if (state === 'cancelled' && stateChangedAt) {
    return (
      <Banner
        icon={ScissorsIcon}
        color={colors.textSecondary}
        title={`Marked as cancelled on ${formatTimestampDate(stateChangedAt)}`}
        message="This cancels nothing at your bank. Wagter tells you if a later statement shows another charge."
      />
    );
  }
  if (isStopped(debit)) {
    return (
      <Banner
        icon={CirclePauseIcon}
        color={colors.textSecondary}
        title="Stopped"
        message={`Your statements show no charge since ${formatDayMonthYear(lastDate)}. If you didn’t end it, check that your policy or contract hasn’t lapsed.`}
      />
    );
  }
  if (state === 'locked' && stateChangedAt) {
    return (
      <Banner
        icon={LockIcon}
        color={colors.gold}
        title={`In your vault since ${formatTimestampDate(stateChangedAt)}`}
        message="It stays out of your score, forecast and reminders. You still hear about it if it changes."
      />
    );
  }
  if (state === 'active' && cadence === null && !hasOpenFlags) {
    return (
      <Banner
        icon={CircleQuestionMarkIcon}
        color={colors.link}
        title="Do you know this debit?"
        message="It has no pattern yet, so there is no forecast. If you didn’t agree to it, dispute it as soon as you can."
      />
    );
  }
  return null;
}
