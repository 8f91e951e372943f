import type { ReactNode } from 'react';

export interface TimePickerProps {
  /** HH:mm on a 24-hour clock. */
  value: string;
  label: string;
  onChange: (value: string) => void;
  /** Renders the control that opens the picker, on a platform where it is a dialog. */
  renderButton: (openDialog: () => void) => ReactNode;
}

/** Returns the HH:mm `time` on a fixed date on which no time zone changes its clocks. */
export function parseTimeOfDay(time: string): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(2025, 0, 15, hours, minutes);
}

export function serializeTimeOfDay(date: Date): string {
  return [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
