import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  renderOption(value: Value, isSelected: boolean): ReactNode;
  onChange(value: Value): void;
};

/** A single choice among graphical options, in six columns. */
export function RadioGrid<Value extends string>({
  label,
  options,
  value,
  renderOption,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.cell}
        >
          {renderOption(option.value, option.value === value)}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 7 },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '16.66%',
    height: 52,
  },
});
