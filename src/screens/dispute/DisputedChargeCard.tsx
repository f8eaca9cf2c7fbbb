import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DisputeDeadline } from '../../components/DisputeDeadline';
import { ChevronsUpDownIcon } from '../../components/icons';
import { RowFrame } from '../../components/ListRow';
import { Column, Row } from '../../components/Stack';
import { Monogram } from '../../components/Tile';
import { formatDayMonthYear } from '../../domain/dateFormat';
import type { Charge, RecurringDebit } from '../../domain/debit';
import { formatRand } from '../../domain/money';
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
      <RowFrame aria-label={`Charge, ${amountText} on ${dateText}`} onPress={onChooseCharge}>
        <Monogram name={debit.merchantName} />
        <Row fill wrap gap={8} rowGap={0}>
          <Column style={styles.merchant}>
            <AppText variant="strong" numberOfLines={2}>
              {debit.merchantName}
            </AppText>
            <AppText variant="caption">{dateText}</AppText>
          </Column>
          <AppText variant="amount">{amountText}</AppText>
        </Row>
        {onChooseCharge && <ChevronsUpDownIcon size={17} color={colors.link} />}
      </RowFrame>
      <View style={styles.deadline}>
        <DisputeDeadline debit={debit} chargeDate={charge.date} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: 3 },
  merchant: { flexGrow: 1, flexBasis: 100 },
  deadline: { paddingHorizontal: metrics.cardPadding, paddingBottom: metrics.cardPadding },
});
