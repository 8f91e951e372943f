export function StoryScreen(): null {
  return null;
}
