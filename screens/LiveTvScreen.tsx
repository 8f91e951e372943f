export function LiveTvScreen(): null {
  return null;
}
