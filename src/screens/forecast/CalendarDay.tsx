import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { CalendarDate } from '../../domain/calendarDate';
import { formatCount } from '../../domain/countFormat';
import { formatLongDate } from '../../domain/dateFormat';
import { sumExpectedCharges, type Forecast } from '../../domain/forecast';
import { formatRand } from '../../domain/money';
import { colors } from '../../theme/colors';

export interface CalendarData {
  today: CalendarDate;
  forecast: Forecast;
  onSelectDate: (date: CalendarDate) => void;
}

/** The calendar library creates the days, so they get the forecast from a context. */
export const CalendarDataContext = createContext<CalendarData | null>(null);

export function CalendarDay({ date: dateData }: { date?: DateData }): ReactElement | null {
  const calendarData = use(CalendarDataContext);
  if (!calendarData || !dateData) return null;
  const { today, forecast, onSelectDate } = calendarData;
  const date = dateData.dateString;
  const isToday = date === today;
  const isInWindow = date >= today && date <= forecast.endDate;
  const charges = forecast.charges.filter((charge) => charge.date === date);
  const hasCharges = charges.length > 0;
  const chargesLabel = hasCharges
    ? `, ${formatCount(charges.length, 'debit')}, ${formatRand(sumExpectedCharges(charges))}`
    : '';
  const windowColor = isInWindow ? colors.text : colors.textDisabled;
  return (
    <Touchable
      aria-label={`${formatLongDate(date)}${chargesLabel}`}
      disabled={!isInWindow}
      onPress={() => onSelectDate(date)}
      style={styles.day}
    >
      <View style={[styles.number, isToday && styles.today]}>
        <AppText
          variant={hasCharges || isToday ? 'strong' : 'body'}
          color={isToday ? colors.link : windowColor}
          maxFontSizeMultiplier={1.3}
        >
          {dateData.day}
        </AppText>
      </View>
      {hasCharges && <View testID="forecast-dot" style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingTop: 2,
  },
  number: {
    width: 32,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderWidth: 1.5, borderColor: colors.link },
  dot: { width: 6, height: 6, marginTop: 1, borderRadius: 3, backgroundColor: colors.gold },
});
