import { useTheme } from '@rneui/themed';

import type { Palette } from '@/lib/theme';

export function useColors(): Palette {
  return useTheme().theme.colors;
}
