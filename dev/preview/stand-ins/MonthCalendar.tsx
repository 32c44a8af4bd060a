import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameDay } from 'date-fns/isSameDay';
import { setDate } from 'date-fns/setDate';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Touchable } from '@app/components/Touchable';
import { formatLongDate } from '@app/domain/formatting';
import { RADIUS, SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { getDeviceTime } from '../deviceState';

const WEEKDAY_LABELS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

type Props = { value: Date; onChange(value: Date): void };

/** The days of the month that contains `value`. */
export function MonthCalendar({ value, onChange }: Props): ReactElement {
  const { colors, getTint } = useTheme();
  const start = startOfMonth(value);
  const days = eachDayOfInterval({ start, end: endOfMonth(value) });
  return (
    <View role="radiogroup" aria-label="Day" style={styles.grid}>
      {WEEKDAY_LABELS.map(label => (
        <AppText
          key={label}
          aria-hidden
          variant="footnote"
          tone="textSecondary"
          style={[styles.column, styles.weekday]}
        >
          {label}
        </AppText>
      ))}
      {WEEKDAY_LABELS.slice(0, start.getDay()).map(label => (
        <View key={label} style={styles.column} />
      ))}
      {days.map(day => {
        const isSelected = isSameDay(day, value);
        return (
          <Touchable
            key={day.getDate()}
            role="radio"
            label={formatLongDate(day)}
            aria-checked={isSelected}
            onPress={() => onChange(setDate(value, day.getDate()))}
            style={[styles.column, styles.cell]}
          >
            <View
              style={[
                styles.circle,
                isSameDay(day, getDeviceTime()) && {
                  backgroundColor: getTint(colors.accent),
                },
                isSelected && { backgroundColor: colors.accent },
              ]}
            >
              <AppText
                tone={isSelected ? 'onAccent' : 'text'}
                weight={isSelected ? 'semibold' : 'regular'}
              >
                {day.getDate()}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: '14.28%' },
  weekday: { paddingBottom: 4, textAlign: 'center' },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    height: SPACING.minTouchTarget,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 38,
    borderRadius: RADIUS.pill,
  },
});
