export function MapLibreMap(): null {
  return null;
}
