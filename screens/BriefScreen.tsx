export function BriefScreen(): null {
  return null;
}
