export function IncidentScreen(): null {
  return null;
}
