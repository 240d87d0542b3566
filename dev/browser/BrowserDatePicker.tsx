import dayjs from 'dayjs';
import { useState } from 'react';
import { Button, Sheet } from '@/components';
import type { DatePickerProps } from '@/services/date-picker';
import { radii, sizes, spacing, useTheme } from '@/theme';

function formatInputDate(timestamp: number | undefined): string {
  return timestamp === undefined ? '' : dayjs(timestamp).format('YYYY-MM-DD');
}

export function BrowserDatePicker({
  title,
  value,
  minimum,
  maximum,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const theme = useTheme();
  const [date, setDate] = useState(formatInputDate(value));
  return (
    <Sheet
      isVisible
      title={title}
      onDismiss={onDismiss}
      actions={
        <Button label="Done" disabled={!date} onPress={() => onSelect(dayjs(date).valueOf())} />
      }
    >
      <input
        type="date"
        aria-label={title}
        value={date}
        min={formatInputDate(minimum)}
        max={formatInputDate(maximum)}
        onChange={(event) => setDate(event.target.value)}
        style={{
          height: sizes.control,
          paddingInline: spacing.md,
          border: `1px solid ${theme.colors.fieldOutline}`,
          borderRadius: radii.control,
          background: theme.colors.surface,
          color: theme.contentColors.primary,
          colorScheme: theme.name,
          font: '16px Roboto, sans-serif',
        }}
      />
    </Sheet>
  );
}
