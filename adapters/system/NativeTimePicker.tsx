import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { parseTimeOfDay, serializeTimeOfDay, type TimePickerProps } from '@/domain/timePicker';

export function NativeTimePicker({
  value,
  label,
  onChange,
  renderButton,
}: TimePickerProps): ReactNode {
  const options = {
    mode: 'time',
    value: parseTimeOfDay(value),
    onValueChange: (_event: unknown, date: Date) => onChange(serializeTimeOfDay(date)),
  } as const;

  if (Platform.OS === 'android') {
    const is24Hour = getCalendars()[0].uses24hourClock ?? true;
    return renderButton(() => DateTimePickerAndroid.open({ ...options, is24Hour }));
  }
  return <DateTimePicker {...options} display="compact" accessibilityLabel={label} />;
}
