export function MapboxMap(): null {
  return null;
}
