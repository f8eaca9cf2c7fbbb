import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardList, type CardListSection } from '../../components/CardList';
import { DebitRow } from '../../components/DebitRow';
import { CalendarDaysIcon, FileUpIcon } from '../../components/icons';
import { GlowingIcon, MessageView } from '../../components/MessageView';
import { ScrollColumn, TabScreen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import type { CalendarDate } from '../../domain/calendarDate';
import { formatDayMonth, formatDayMonthYear, formatWeekdayDate } from '../../domain/dateFormat';
import {
  findNextCharge,
  sumExpectedCharges,
  type ExpectedCharge,
  type ForecastWindow,
} from '../../domain/forecast';
import { formatRand } from '../../domain/money';
import { getNextPayday } from '../../domain/schedule/payday';
import { useColumnPadding } from '../../hooks/useColumnPadding';
import { useAppSelector } from '../../hooks/useStore';
import type { TabRoutes } from '../../navigation/routes';
import { selectDebits, selectForecast, selectSettings, selectToday } from '../../state/selectors';
import { colors } from '../../theme/colors';
import { metrics } from '../../theme/metrics';
import { DaySheet } from './DaySheet';
import { ForecastCalendar } from './ForecastCalendar';
import { OutflowCard } from './OutflowCard';
import { WindowControl } from './WindowControl';

export function ForecastScreen({
  navigation: tabNavigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Forecast'>): ReactElement {
  const navigation = useNavigation();
  const isWide = useWindowDimensions().width >= metrics.wideBreakpoint;
  const widePadding = useColumnPadding(metrics.wideMaxWidth);
  const today = useAppSelector(selectToday);
  const debits = useAppSelector(selectDebits);
  const { paydayDay } = useAppSelector(selectSettings);
  const [dayCount, setDayCount] = useState<ForecastWindow>(30);
  const forecast = useAppSelector((state) => selectForecast(state, dayCount));

  // The open day is a route parameter, so that a tapped reminder can set it.
  const selectedDate = route.params?.date;
  const selectDate = (date?: CalendarDate): void => tabNavigation.setParams({ date });
  const openDebit = (debitId: string): void => {
    selectDate(undefined);
    navigation.navigate('DebitDetail', { debitId });
  };
  const daySheet = selectedDate && (
    <DaySheet
      date={selectedDate}
      charges={forecast.charges.filter(({ date }) => date === selectedDate)}
      onOpenDebit={openDebit}
      onClose={() => selectDate(undefined)}
    />
  );

  if (!debits.some(({ nextDate }) => nextDate !== null)) {
    return (
      <TabScreen title="Forecast" subtitle="What leaves your account, and when">
        <ScrollColumn isCentered>
          <MessageView
            picture={<GlowingIcon icon={CalendarDaysIcon} color={colors.gold} />}
            title="Nothing to forecast yet"
            message="Once Wagter finds your recurring debits, each due date gets a gold dot here."
          >
            <Button
              label="Import a statement"
              icon={FileUpIcon}
              onPress={() => navigation.navigate('Import')}
            />
          </MessageView>
        </ScrollColumn>
        {daySheet}
      </TabScreen>
    );
  }

  const overview = (
    <>
      <WindowControl selectedDayCount={dayCount} onSelectDayCount={setDayCount} />
      <OutflowCard forecast={forecast} />
      <ForecastCalendar today={today} forecast={forecast} onSelectDate={selectDate} />
    </>
  );

  const list = (
    <CardList
      sections={splitAtPayday(forecast.charges, getNextPayday(today, paydayDay))}
      getItemKey={({ debit, date }) => `${debit.id} ${date}`}
      renderItem={({ debit, date }) => (
        <DebitRow
          onPress={() => openDebit(debit.id)}
          merchantName={debit.merchantName}
          amountCents={debit.meanAmountCents}
          caption={formatWeekdayDate(date)}
        />
      )}
      header={!isWide && overview}
      footer={
        forecast.charges.length === 0 && (
          <Banner
            icon={CalendarDaysIcon}
            color={colors.link}
            title={`Nothing due in the next ${dayCount} days`}
            message={describeNextCharge(findNextCharge(debits))}
          />
        )
      }
      horizontalPadding={isWide ? 0 : undefined}
    />
  );

  return (
    <TabScreen
      title="Forecast"
      subtitle={`${formatDayMonth(today)} to ${formatDayMonth(forecast.endDate)}`}
      maxWidth={isWide ? metrics.wideMaxWidth : undefined}
    >
      {isWide ? (
        <Row fill gap={20} align="stretch" style={{ paddingHorizontal: widePadding }}>
          <Column fill>
            <ScrollView contentContainerStyle={styles.overview}>{overview}</ScrollView>
          </Column>
          <Column fill>{list}</Column>
        </Row>
      ) : (
        list
      )}
      {daySheet}
    </TabScreen>
  );
}

function splitAtPayday(
  charges: ExpectedCharge[],
  payday: CalendarDate,
): CardListSection<ExpectedCharge>[] {
  return [
    { key: 'Before payday', items: charges.filter(({ date }) => date < payday) },
    {
      key: `From payday, ${formatDayMonth(payday)}`,
      items: charges.filter(({ date }) => date >= payday),
    },
  ]
    .filter(({ items }) => items.length > 0)
    .map(({ key, items }) => ({
      key,
      items,
      title: `${key} · ${formatRand(sumExpectedCharges(items))}`,
    }));
}

function describeNextCharge(charge: ExpectedCharge | undefined): string {
  if (!charge) return 'All your recurring debits are locked or cancelled.';
  const { debit, date } = charge;
  return `Next is ${debit.merchantName}, about ${formatRand(debit.meanAmountCents)} on ${formatDayMonthYear(date)}.`;
}

const styles = StyleSheet.create({
  overview: { gap: metrics.gap, paddingBottom: metrics.gutter },
});
