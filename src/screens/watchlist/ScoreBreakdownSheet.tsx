import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { formatCount } from '../../domain/countFormat';
import {
  FLAGGED_DEBIT_PENALTY,
  MAX_SCORE,
  UNLOCKED_DEBIT_PENALTY,
  type ProtectionScore,
} from '../../domain/protectionScore';
import { colors } from '../../theme/colors';

interface ScoreBreakdownSheetProps {
  score: ProtectionScore;
  onClose: () => void;
}

export function ScoreBreakdownSheet({ score, onClose }: ScoreBreakdownSheetProps): ReactElement {
  const { value, flaggedCount, unlockedCount } = score;
  return (
    <Sheet
      title="Your protection score"
      message="It shows how much of your watchlist you have checked. Most people start low. It never goes below 0."
      onClose={onClose}
    >
      <ListCard>
        <ListRow
          title="Starting score"
          trailing={<AppText variant="amount">{MAX_SCORE}</AppText>}
        />
        <ListRow
          title={formatCount(flaggedCount, 'flagged debit')}
          subtitle={`${FLAGGED_DEBIT_PENALTY} points each. Lock, dispute or cancel the debit, or dismiss its flags.`}
          trailing={<Penalty points={flaggedCount * FLAGGED_DEBIT_PENALTY} />}
        />
        <ListRow
          title={`${formatCount(unlockedCount, 'debit')} not locked`}
          subtitle={`${UNLOCKED_DEBIT_PENALTY} points each. Swipe left on a debit you trust to lock it.`}
          trailing={<Penalty points={unlockedCount * UNLOCKED_DEBIT_PENALTY} />}
        />
        <ListRow
          title="Your score"
          trailing={
            <AppText variant="headline" color={colors.gold}>
              {value}
            </AppText>
          }
        />
      </ListCard>
    </Sheet>
  );
}

function Penalty({ points }: { points: number }): ReactElement {
  return (
    <AppText variant="amount" color={points > 0 ? colors.flag : colors.textSecondary}>
      {points > 0 ? `−${points}` : '0'}
    </AppText>
  );
}
