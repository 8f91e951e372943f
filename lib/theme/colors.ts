const dark = {
  background: '#09090B',
  surface: '#18181B',
  sheet: '#131316',
  border: '#27272A',
  borderStrong: '#3F3F46',
  textPrimary: '#FAFAFA',
  textSecondary: '#A1A1AA',
  accentText: '#A78BFA',
  accentFill: '#7C3AED',
  /** Text and icons on `accentFill`, `liveFill` and `media`. */
  onFill: '#FFFFFF',
  liveFill: '#DC2626',
  /** Behind video and photos, and the base of shadows and backdrops. */
  media: '#000000',
  red: '#F87171',
  orange: '#FB923C',
  amber: '#FBBF24',
  green: '#4ADE80',
  sky: '#38BDF8',
  teal: '#2DD4BF',
  pink: '#F472B6',
  water: '#0B0D14',
  land: '#1E2028',
  boundary: '#383B48',
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;
export type MapStyle = 'dark' | 'light';

const light: Palette = {
  ...dark,
  background: '#FFFFFF',
  surface: '#F7F7F8',
  sheet: '#FFFFFF',
  border: '#E4E4E7',
  borderStrong: '#D4D4D8',
  textPrimary: '#18181B',
  textSecondary: '#5B5B66',
  accentText: '#6D28D9',
  red: '#B91C1C',
  orange: '#AE3A0B',
  amber: '#8A5406',
  green: '#126E34',
  sky: '#03649A',
  teal: '#0E6C65',
  pink: '#B81759',
  water: '#D3DCE8',
  land: '#F8F8F6',
  boundary: '#C4C6CF',
};

export const PALETTES: Record<MapStyle, Palette> = { dark, light };

export const TINT_OPACITY = 0.14;

export const SEVERITY_COLORS = {
  low: 'green',
  medium: 'amber',
  high: 'orange',
  critical: 'red',
} as const satisfies Record<string, ColorName>;

/** Adds an alpha channel to a #RRGGBB colour. The default gives the fill behind text of that colour. */
export function applyOpacity(color: string, opacity = TINT_OPACITY): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
