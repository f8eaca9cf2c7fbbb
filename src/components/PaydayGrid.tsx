import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatOrdinalDay } from '../domain/dateFormat';
import { colors } from '../theme/colors';
import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './Touchable';

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => index + 1);

interface PaydayGridProps {
  paydayDay: number;
  onSelectDay: (day: number) => void;
}

export function PaydayGrid({ paydayDay, onSelectDay }: PaydayGridProps): ReactElement {
  return (
    <Card role="radiogroup" aria-label="Payday" style={styles.grid}>
      {DAYS_OF_MONTH.map((day) => {
        const isSelected = day === paydayDay;
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatOrdinalDay(day)}
            onPress={() => onSelectDay(day)}
            style={styles.cell}
          >
            <View style={[styles.day, isSelected && styles.selectedDay]}>
              <AppText
                variant={isSelected ? 'heading' : 'body'}
                color={isSelected ? colors.onGold : colors.text}
                maxFontSizeMultiplier={1.5}
              >
                {day}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 8 },
  cell: { width: '14.28%', minHeight: 48, alignItems: 'center' },
  day: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
  selectedDay: { backgroundColor: colors.gold },
});
