export function RegionPickerScreen(): null {
  return null;
}
