import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button, Sheet } from '@/components';
import type { DatePickerProps } from '@/services/date-picker';
import { useTheme } from '@/theme';

export function NativeDatePicker({
  title,
  value,
  minimum,
  maximum,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const theme = useTheme();
  const [date, setDate] = useState(() => new Date(value));
  const pickerProps = {
    mode: 'date',
    value: date,
    minimumDate: minimum === undefined ? undefined : new Date(minimum),
    maximumDate: maximum === undefined ? undefined : new Date(maximum),
  } as const;

  // Android's picker is a dialog with its own buttons; iOS's is a view.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(_, selectedDate) => onSelect(selectedDate.getTime())}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet
      isVisible
      title={title}
      onDismiss={onDismiss}
      actions={<Button label="Done" onPress={() => onSelect(date.getTime())} />}
    >
      <DateTimePicker
        {...pickerProps}
        display="inline"
        themeVariant={theme.name}
        accentColor={theme.contentColors.accent}
        onValueChange={(_, selectedDate) => setDate(selectedDate)}
      />
    </Sheet>
  );
}
