import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DisputeDeadline } from '../../components/DisputeDeadline';
import { Column, Row } from '../../components/Stack';
import { toLocalDate } from '../../domain/calendarDate';
import type { Cadence, Charge } from '../../domain/debit';
import { calculateYearlyCents } from '../../domain/forecast';
import { formatRand } from '../../domain/money';
import type { WatchlistItem } from '../../domain/watchlist';
import { colors } from '../../theme/colors';

const MAX_BAR_COUNT = 12;
const CHART_HEIGHT = 64;

interface AmountCardProps {
  item: WatchlistItem;
  /** Newest first. */
  charges: Charge[];
}

export function AmountCard({ item: { debit, openFlags }, charges }: AmountCardProps): ReactElement {
  const paidCharges = charges.filter(({ isReturned }) => !isReturned);
  const hasAmountChanged = openFlags.some(({ type }) => type === 'drift' || type === 'priceChange');
  const yearlyCents =
    debit.state === 'cancelled' || debit.cadence === 'annual' ? 0 : calculateYearlyCents(debit);
  return (
    <Card>
      <Column gap={12}>
        <Row gap={4} align="flex-end" justify="space-between" wrap>
          <Column accessible>
            <AppText variant="caption">{charges.length > 1 ? 'Last amount' : 'Amount'}</AppText>
            <AppText variant="figure" maxFontSizeMultiplier={1.3} style={styles.lastAmount}>
              {formatRand(debit.lastAmountCents)}
            </AppText>
          </Column>
          {charges.length > 1 && (
            <Column accessible align="flex-end">
              <AppText variant="amount">{formatRand(debit.meanAmountCents)}</AppText>
              <AppText variant="caption">average</AppText>
            </Column>
          )}
        </Row>
        {paidCharges.length > 1 && (
          <AmountChart
            charges={paidCharges.slice(0, MAX_BAR_COUNT).reverse()}
            cadence={debit.cadence}
            lastBarColor={hasAmountChanged ? colors.flag : colors.link}
          />
        )}
        {debit.cadence === null && debit.state === 'active' && (
          <DisputeDeadline debit={debit} chargeDate={debit.lastDate} />
        )}
        {yearlyCents > 0 && (
          <AppText variant="caption">
            At this price, it costs {formatRand(yearlyCents)} a year.
          </AppText>
        )}
      </Column>
    </Card>
  );
}

interface AmountChartProps {
  /** Oldest first. */
  charges: Charge[];
  cadence: Cadence | null;
  lastBarColor: string;
}

/** Screen readers skip the chart: the history lists the same amounts. */
function AmountChart({ charges, cadence, lastBarColor }: AmountChartProps): ReactElement {
  const maxAmountCents = Math.max(...charges.map(({ amountCents }) => -amountCents));
  const labelPattern = getLabelPattern(cadence, charges.length);
  return (
    <Row gap={7} align="flex-end" aria-hidden>
      {charges.map(({ id, date, amountCents }, index) => (
        <Column key={id} fill gap={4}>
          <View
            style={[
              styles.bar,
              { height: Math.max(4, (CHART_HEIGHT * -amountCents) / maxAmountCents) },
              index === charges.length - 1 && { backgroundColor: lastBarColor },
            ]}
          />
          <AppText variant="fine" align="center" allowFontScaling={false} style={styles.barLabel}>
            {format(toLocalDate(date), labelPattern)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

function getLabelPattern(cadence: Cadence | null, barCount: number): string {
  const isCrowded = barCount > MAX_BAR_COUNT / 2;
  if (cadence === 'annual') return isCrowded ? 'yy' : 'yyyy';
  if (cadence === 'monthly') return isCrowded ? 'MMMMM' : 'MMM';
  return isCrowded ? 'd' : 'd MMM';
}

const styles = StyleSheet.create({
  lastAmount: { fontSize: 30, lineHeight: 36 },
  bar: {
    width: '100%',
    maxWidth: 44,
    alignSelf: 'center',
    borderRadius: 5,
    backgroundColor: colors.chartBar,
  },
  barLabel: { fontSize: 11 },
});
