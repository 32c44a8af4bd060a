import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { IconButton } from '@app/components/IconButton';
import { ListRow } from '@app/components/ListRow';
import { parseCalendarDate, toCalendarDate } from '@app/domain/calendarDate';
import { formatDate } from '@app/domain/formatting';
import { useToday } from '@app/hooks/useToday';
import { useServices } from '@app/services/ServicesContext';

import type { ItemFormState } from '../hooks/useItemForm';
import { FormError } from './FormError';

type Props = { form: ItemFormState };

export function PurchaseDateField({ form }: Props): ReactElement {
  const { DateTimePicker } = useServices();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { purchaseDate } = form.values;
  const date = purchaseDate === null ? null : parseCalendarDate(purchaseDate);

  function changeDate(nextDate: Date): void {
    form.updateValues({ purchaseDate: toCalendarDate(nextDate) });
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
    // An inline picker opens with today selected, and reports no tap on the selected day.
    if (!date && Platform.OS !== 'android') {
      changeDate(today);
    }
  }

  function clearDate(): void {
    setIsPickerOpen(false);
    form.updateValues({ purchaseDate: null });
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.dateButton}>
          <ListRow
            title="Purchase date"
            value={date ? formatDate(date) : 'Add date'}
            valueTone={date && !isPickerOpen ? 'textSecondary' : 'accent'}
            isExpanded={isPickerOpen}
            onPress={togglePicker}
          />
        </View>
        {date && (
          <View style={styles.clearButton}>
            <IconButton
              label="Clear purchase date"
              icon="close-circle-outline"
              onPress={clearDate}
            />
          </View>
        )}
      </View>
      <FormError fieldName="purchaseDate" errors={form.errors} />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          value={date ?? today}
          onChange={changeDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  dateButton: { flex: 1 },
  clearButton: { marginLeft: -14 },
});
