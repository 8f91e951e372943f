export function BrowserScreen(): null {
  return null;
}
