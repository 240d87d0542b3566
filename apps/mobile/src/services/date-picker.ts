import type { ComponentType } from 'react';

export interface DatePickerProps {
  title: string;
  /** Milliseconds since the Unix epoch, as are the limits. */
  value: number;
  minimum?: number;
  maximum?: number;
  onSelect: (day: number) => void;
  onDismiss: () => void;
}

/** A modal calendar, open for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
