import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';
import { formatDayMonthYear } from '../../domain/dateFormat';
import type { Charge } from '../../domain/debit';
import { formatRand } from '../../domain/money';
import { colors } from '../../theme/colors';
import { metrics } from '../../theme/metrics';

export function ChargeRow({ charge }: { charge: Charge }): ReactElement {
  const { date, description, amountCents, isReturned } = charge;
  return (
    <Row accessible align="flex-start" style={styles.row}>
      <Column fill>
        <AppText>{formatDayMonthYear(date)}</AppText>
        <AppText variant="fine" numberOfLines={2}>
          {description}
        </AppText>
      </Column>
      <Column align="flex-end">
        <AppText variant="amount" style={isReturned && styles.returnedAmount}>
          {formatRand(amountCents)}
        </AppText>
        {isReturned && (
          <AppText variant="chip" color={colors.danger}>
            Returned
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: metrics.cardPadding, paddingVertical: 10 },
  returnedAmount: { color: colors.textSecondary, textDecorationLine: 'line-through' },
});
