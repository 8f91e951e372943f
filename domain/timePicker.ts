import type { ReactNode } from 'react';

import { createClockTime } from '@/lib/clockTime';

export interface TimePickerProps {
  /** HH:mm on a 24-hour clock. */
  value: string;
  label: string;
  onChange: (value: string) => void;
  /** Renders the control that opens the picker, on a platform where it is a dialog. */
  renderButton: (openDialog: () => void) => ReactNode;
}

/** `time` is HH:mm. */
export function parseTimeOfDay(time: string): Date {
  const [hour = 0, minute] = time.split(':').map(Number);
  return createClockTime(hour, minute);
}

export function serializeTimeOfDay(date: Date): string {
  return [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
