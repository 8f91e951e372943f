export function SignalsScreen(): null {
  return null;
}
