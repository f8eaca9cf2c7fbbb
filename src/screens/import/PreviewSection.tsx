import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/SectionHeader';
import { Row } from '../../components/Stack';
import { formatDayMonth } from '../../domain/dateFormat';
import { formatSignedRand } from '../../domain/money';
import type { StatementTransaction } from '../../domain/statement/types';
import { colors } from '../../theme/colors';
import { metrics } from '../../theme/metrics';

const PREVIEW_ROW_COUNT = 10;

export function PreviewSection({
  transactions,
}: {
  transactions: StatementTransaction[];
}): ReactElement {
  return (
    <Section
      title={
        transactions.length > PREVIEW_ROW_COUNT ? `First ${PREVIEW_ROW_COUNT} rows` : 'All rows'
      }
    >
      <ListCard>
        {transactions
          .slice(0, PREVIEW_ROW_COUNT)
          .map(({ date, description, amountCents }, index) => (
            <Row key={index} gap={8} accessible style={styles.row}>
              <AppText variant="caption" style={styles.date}>
                {formatDayMonth(date)}
              </AppText>
              <AppText
                variant="caption"
                color={colors.text}
                numberOfLines={1}
                style={styles.description}
              >
                {description}
              </AppText>
              <AppText
                variant="amount"
                color={amountCents > 0 ? colors.success : colors.text}
                style={styles.amount}
              >
                {formatSignedRand(amountCents)}
              </AppText>
            </Row>
          ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: metrics.cardPadding, paddingVertical: 7 },
  date: { minWidth: 46 },
  description: { flex: 1 },
  amount: { fontSize: 13 },
});
