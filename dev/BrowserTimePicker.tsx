import type { ReactElement } from 'react';

import type { TimePickerProps } from '../src/components/timePickerProps';
import { colors } from '../src/theme/colors';
import { fontFamilies } from '../src/theme/typography';
import { getChoice } from './standInChoices';

const TIMES = Array.from(
  { length: 48 },
  (_, index) => `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`,
);

export function BrowserTimePicker({ time, onChangeTime }: TimePickerProps): ReactElement {
  if (getChoice('timePicker') === 'failsToRender')
    throw new Error('timePicker is set to failsToRender');
  return (
    <select
      aria-label="Reminder time"
      value={time}
      onChange={({ target }) => onChangeTime(target.value)}
      style={{
        height: 44,
        border: 0,
        background: colors.card,
        color: colors.text,
        font: `15px ${fontFamilies.semiBold}`,
      }}
    >
      {[...new Set([...TIMES, time])].map((option) => (
        <option key={option}>{option}</option>
      ))}
    </select>
  );
}
