import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  options: { value: Value; label: string; icon?: ReactNode }[];
  value: Value | null;
  onChange(value: Value): void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  // Until there is a value, every segment looks like a button.
  const isUnanswered = value === null;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                (isSelected || isUnanswered) && [
                  styles.selected,
                  { backgroundColor: colors.selectedSegment },
                ],
              ]}
            >
              {option.icon}
              <AppText variant="footnote" weight="medium">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
  },
  target: { flexGrow: 1, minHeight: SPACING.minTouchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    minWidth: 56,
    paddingHorizontal: 1,
    paddingVertical: 6,
    borderRadius: RADIUS.control - 3,
  },
  selected: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
});
