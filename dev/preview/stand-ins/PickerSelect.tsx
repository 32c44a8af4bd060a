import type { ReactElement } from 'react';

import { RADIUS, SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';
import { FONT_FAMILIES, TEXT_STYLES } from '@app/theme/typography';

type Props = {
  label: string;
  value: number;
  minValue: number;
  maxValue: number;
  formatValue?(value: number): string;
  onChange(value: number): void;
};

/** A drop-down list of the integers from `minValue` to `maxValue`. */
export function PickerSelect({
  label,
  value,
  minValue,
  maxValue,
  formatValue = String,
  onChange,
}: Props): ReactElement {
  const { colors } = useTheme();
  const options = Array.from(
    { length: maxValue - minValue + 1 },
    (_, index) => minValue + index,
  );
  return (
    <select
      aria-label={label}
      value={value}
      onChange={event => onChange(Number(event.target.value))}
      style={{
        appearance: 'none',
        minHeight: SPACING.minTouchTarget,
        padding: '0 14px',
        border: 0,
        borderRadius: RADIUS.control,
        backgroundColor: colors.fill,
        color: colors.text,
        fontFamily: FONT_FAMILIES.semibold,
        fontSize: TEXT_STYLES.body.fontSize,
        textAlign: 'center',
        cursor: 'pointer',
      }}
    >
      {options.map(option => (
        <option key={option} value={option}>
          {formatValue(option)}
        </option>
      ))}
    </select>
  );
}
