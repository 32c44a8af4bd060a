import { format } from 'date-fns/format';
import { setHours } from 'date-fns/setHours';
import { setMinutes } from 'date-fns/setMinutes';
import { setMonth } from 'date-fns/setMonth';
import { setYear } from 'date-fns/setYear';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import type { DateTimePickerProps } from '@app/services/viewProps';

import { getDeviceTime } from '../deviceState';
import { MonthCalendar } from './MonthCalendar';
import { PickerSelect } from './PickerSelect';

const MIN_YEAR = 1900;

function DateControls({ value, onChange }: DateTimePickerProps): ReactElement {
  return (
    <View style={styles.picker}>
      <View style={styles.selects}>
        <PickerSelect
          label="Month"
          value={value.getMonth()}
          minValue={0}
          maxValue={11}
          formatValue={month => format(setMonth(value, month), 'MMMM')}
          onChange={month => onChange(setMonth(value, month))}
        />
        <PickerSelect
          label="Year"
          value={value.getFullYear()}
          minValue={MIN_YEAR}
          maxValue={getDeviceTime().getFullYear() + 1}
          onChange={year => onChange(setYear(value, year))}
        />
      </View>
      <MonthCalendar value={value} onChange={onChange} />
    </View>
  );
}

function TimeControls({ value, onChange }: DateTimePickerProps): ReactElement {
  const periodIndex = Math.floor(value.getHours() / 12);
  const periodHour = value.getHours() % 12;
  return (
    <View style={[styles.picker, styles.selects]}>
      <PickerSelect
        label="Hour"
        value={periodHour}
        minValue={0}
        maxValue={11}
        formatValue={hour => String(hour || 12)}
        onChange={hour => onChange(setHours(value, periodIndex * 12 + hour))}
      />
      <AppText aria-hidden weight="semibold">
        :
      </AppText>
      <PickerSelect
        label="Minute"
        value={value.getMinutes()}
        minValue={0}
        maxValue={59}
        formatValue={minute => String(minute).padStart(2, '0')}
        onChange={minute => onChange(setMinutes(value, minute))}
      />
      <PickerSelect
        label="AM or PM"
        value={periodIndex}
        minValue={0}
        maxValue={1}
        formatValue={index => (index === 0 ? 'AM' : 'PM')}
        onChange={index => onChange(setHours(value, index * 12 + periodHour))}
      />
    </View>
  );
}

/** Draws inline and reports every change, as the iOS picker does. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return props.mode === 'date' ? (
    <DateControls {...props} />
  ) : (
    <TimeControls {...props} />
  );
}

const styles = StyleSheet.create({
  picker: { rowGap: 14, paddingHorizontal: 6, paddingVertical: 12 },
  selects: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 8,
  },
});
