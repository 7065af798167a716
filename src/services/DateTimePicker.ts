import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** The phone's own picker, presented modally for as long as the component is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
