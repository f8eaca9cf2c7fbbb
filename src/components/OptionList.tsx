import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { ListCard } from './Card';
import { CheckIcon } from './icons';
import { ListRow } from './ListRow';

interface OptionListProps<Value> {
  options: { value: Value; title: string; subtitle?: string; leading?: ReactNode }[];
  selectedValues: readonly (Value | null)[];
  onSelect: (value: Value) => void;
  isMultiple?: boolean;
}

export function OptionList<Value>({
  options,
  selectedValues,
  onSelect,
  isMultiple,
}: OptionListProps<Value>): ReactElement {
  return (
    <ListCard>
      {options.map(({ value, ...rowProps }) => {
        const isSelected = selectedValues.includes(value);
        return (
          <ListRow
            key={String(value)}
            {...rowProps}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            trailing={
              <View
                style={[styles.mark, isMultiple && styles.square, isSelected && styles.selected]}
              >
                {isSelected && <CheckIcon size={14} strokeWidth={3} color={colors.text} />}
              </View>
            }
          />
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.textDisabled,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { borderRadius: 6 },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
});
