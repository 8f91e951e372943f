import { createTheme, type CreateThemeOptions } from '@rneui/themed';

import { type MapStyle, PALETTES } from './colors';

export * from './colors';
export * from './typography';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { control: 12, button: 16, card: 18, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;

function buildTheme(mode: MapStyle): CreateThemeOptions {
  const palette = PALETTES[mode];
  const colors = { ...palette, primary: palette.accentFill, divider: palette.border };
  return createTheme({ mode, lightColors: colors, darkColors: colors });
}

export const THEMES: Record<MapStyle, CreateThemeOptions> = {
  dark: buildTheme('dark'),
  light: buildTheme('light'),
};
