import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { colors } from '../theme/colors';
import { AppText } from './AppText';
import type { TimePickerProps } from './timePickerProps';
import { Touchable } from './Touchable';

const TIME_FORMAT = 'HH:mm';
const ACCESSIBILITY_LABEL = 'Reminder time';

/** The pickers take a `Date`. Every time of day exists on this one: it has no daylight-saving gap. */
const REFERENCE_DATE = new Date(2026, 0, 15);

export function NativeTimePicker({ time, onChangeTime }: TimePickerProps): ReactElement {
  const pickerProps = {
    mode: 'time' as const,
    value: parse(time, TIME_FORMAT, REFERENCE_DATE),
    onValueChange: (_event: DateTimePickerChangeEvent, date: Date): void =>
      onChangeTime(format(date, TIME_FORMAT)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        themeVariant="dark"
        accentColor={colors.gold}
        accessibilityLabel={ACCESSIBILITY_LABEL}
      />
    );
  }

  return (
    <Touchable
      accessibilityLabel={ACCESSIBILITY_LABEL}
      accessibilityValue={{ text: time }}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      style={styles.button}
    >
      <AppText variant="amount">{time}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 72, alignItems: 'flex-end' },
});
