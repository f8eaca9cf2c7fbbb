import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChevronLeftIcon, ChevronRightIcon } from '../../components/icons';
import { Row } from '../../components/Stack';
import { toCalendarDate, toLocalDate } from '../../domain/calendarDate';
import { colors } from '../../theme/colors';
import { CalendarDataContext, CalendarDay, type CalendarData } from './CalendarDay';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

const CALENDAR_THEME: CalendarProps['theme'] = {
  calendarBackground: colors.card,
  weekVerticalMargin: 0,
};

/** The library's header has no 44 pt targets, so the card draws its own. */
const HiddenHeader = (): null => null;

export function ForecastCalendar(calendarData: CalendarData): ReactElement {
  const { today, forecast } = calendarData;
  const [requestedMonthOffset, setRequestedMonthOffset] = useState(0);
  const maxMonthOffset = differenceInCalendarMonths(
    toLocalDate(forecast.endDate),
    toLocalDate(today),
  );
  const monthOffset = Math.min(requestedMonthOffset, maxMonthOffset);
  const month = addMonths(toLocalDate(today), monthOffset);

  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeftIcon}
          accessibilityLabel="Previous month"
          isDisabled={monthOffset === 0}
          onPress={() => setRequestedMonthOffset(monthOffset - 1)}
        />
        <AppText variant="heading" role="heading" aria-live="polite" maxFontSizeMultiplier={1.5}>
          {format(month, 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon={ChevronRightIcon}
          accessibilityLabel="Next month"
          isDisabled={monthOffset === maxMonthOffset}
          onPress={() => setRequestedMonthOffset(monthOffset + 1)}
        />
      </Row>
      <Row gap={0} aria-hidden style={styles.weekdays}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <AppText
            key={index}
            variant="chip"
            color={colors.textSecondary}
            align="center"
            style={styles.weekday}
          >
            {initial}
          </AppText>
        ))}
      </Row>
      <CalendarDataContext value={calendarData}>
        <Calendar
          key={monthOffset}
          initialDate={toCalendarDate(month)}
          firstDay={1}
          hideExtraDays
          customHeader={HiddenHeader}
          theme={CALENDAR_THEME}
          style={styles.calendar}
          dayComponent={CalendarDay}
        />
      </CalendarDataContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 4 },
  weekdays: { paddingBottom: 4 },
  weekday: { flex: 1 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
