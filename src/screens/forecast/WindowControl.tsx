import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { FORECAST_WINDOWS, type ForecastWindow } from '../../domain/forecast';
import { applyOpacity, colors } from '../../theme/colors';
import { metrics } from '../../theme/metrics';

interface WindowControlProps {
  selectedDayCount: ForecastWindow;
  onSelectDayCount: (dayCount: ForecastWindow) => void;
}

export function WindowControl({
  selectedDayCount,
  onSelectDayCount,
}: WindowControlProps): ReactElement {
  return (
    <Row
      gap={0}
      align="stretch"
      role="radiogroup"
      aria-label="Forecast period"
      style={styles.control}
    >
      {FORECAST_WINDOWS.map((dayCount) => {
        const isSelected = dayCount === selectedDayCount;
        return (
          <Touchable
            key={dayCount}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelectDayCount(dayCount)}
            style={styles.segment}
          >
            <View style={[styles.segmentFill, isSelected && styles.selectedFill]}>
              <AppText
                variant="strong"
                align="center"
                color={isSelected ? colors.link : colors.textSecondary}
              >
                {`${dayCount} days`}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  control: {
    borderRadius: metrics.controlRadius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: { flex: 1, padding: 3 },
  segmentFill: { flexGrow: 1, justifyContent: 'center', borderRadius: 9 },
  selectedFill: { backgroundColor: applyOpacity(colors.action, 0.25) },
});
