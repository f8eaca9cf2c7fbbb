import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FileCheckIcon, FileSearchIcon } from '../../components/icons';
import { Column, Row } from '../../components/Stack';
import { IconTile } from '../../components/Tile';
import { formatCount } from '../../domain/countFormat';
import { formatDateRange } from '../../domain/dateFormat';
import type { BalanceCheck, StatementReading } from '../../domain/statement/types';
import { colors } from '../../theme/colors';

const BALANCE_PRESENTATIONS: Record<BalanceCheck['status'], { text: string; color: string }> = {
  agrees: { text: 'Amounts agree with the balance', color: colors.success },
  disagrees: { text: 'Amounts don’t all agree with the balance', color: colors.flag },
  unavailable: { text: 'No running balance to check against', color: colors.textSecondary },
};

export function FileSummaryCard({
  fileName,
  reading,
}: {
  fileName: string;
  reading: StatementReading;
}): ReactElement {
  const { transactions, period, balanceCheck, problem } = reading;
  const status = problem
    ? { text: 'Needs your help to read', color: colors.flag }
    : BALANCE_PRESENTATIONS[balanceCheck.status];
  const hasWarning = problem !== null || balanceCheck.status === 'disagrees';
  return (
    <Card>
      <Row>
        <IconTile
          icon={hasWarning ? FileSearchIcon : FileCheckIcon}
          color={hasWarning ? colors.flag : colors.success}
        />
        <Column fill>
          <AppText variant="strong" numberOfLines={2}>
            {fileName}
          </AppText>
          {period && (
            <AppText variant="caption">{`${formatCount(transactions.length, 'row')} · ${formatDateRange(period)}`}</AppText>
          )}
          <AppText variant="caption" color={status.color}>
            {status.text}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
