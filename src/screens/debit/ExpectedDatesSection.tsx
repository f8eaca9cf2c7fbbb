import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import { addCalendarDays, toLocalDate } from '../../domain/calendarDate';
import { formatDayMonth } from '../../domain/dateFormat';
import type { RecurringDebit } from '../../domain/debit';
import { listExpectedDates } from '../../domain/schedule/expectedDates';
import { colors } from '../../theme/colors';

const MAX_DATE_COUNT = 3;

/** Holds three monthly dates, and one annual date. */
const LOOKAHEAD_DAYS = 75;

export function ExpectedDatesSection({ debit }: { debit: RecurringDebit }): ReactElement | null {
  if (!debit.nextDate || debit.state === 'cancelled') return null;
  const dates = listExpectedDates(debit, addCalendarDays(debit.nextDate, LOOKAHEAD_DAYS));
  const captionPattern = debit.cadence === 'annual' ? 'EEEE, yyyy' : 'EEE';
  return (
    <Section title="Expected next">
      <Row gap={8} align="stretch">
        {dates.slice(0, MAX_DATE_COUNT).map((date) => (
          <Card key={date} accessible style={styles.tile}>
            <View style={styles.dot} />
            <Column fill>
              <AppText variant="strong">{formatDayMonth(date)}</AppText>
              <AppText variant="fine">{format(toLocalDate(date), captionPattern)}</AppText>
            </Column>
          </Card>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, padding: 10 },
  dot: { width: 7, height: 7, borderRadius: 4, backgroundColor: colors.gold },
});
