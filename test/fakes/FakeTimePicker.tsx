export function FakeTimePicker(): null {
  return null;
}
