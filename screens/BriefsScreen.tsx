export function BriefsScreen(): null {
  return null;
}
