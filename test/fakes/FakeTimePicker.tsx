import { TextInput } from 'react-native';

import type { TimePickerProps } from '@/domain/timePicker';

/** A test picks a time with `fireEvent.changeText`. */
export function FakeTimePicker({ value, label, onChange }: TimePickerProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}
