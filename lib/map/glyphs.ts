import type { ImageRequireSource } from 'react-native';

import type { IconName } from '@/lib/icons';

/** Image pixels per point. At `icon-size` 1, a glyph is 24 points high. */
export const GLYPH_SCALE = 2;

/** Signed distance fields, which a style layer can tint. dev/scripts/generateMapGlyphs.ts draws them. */
export const GLYPHS = {
  airplane: require('@/assets/map/airplane.png'),
  alert: require('@/assets/map/alert.png'),
  biohazard: require('@/assets/map/biohazard.png'),
  'car-emergency': require('@/assets/map/car-emergency.png'),
  ferry: require('@/assets/map/ferry.png'),
  fire: require('@/assets/map/fire.png'),
  'home-flood': require('@/assets/map/home-flood.png'),
  lifebuoy: require('@/assets/map/lifebuoy.png'),
  radioactive: require('@/assets/map/radioactive.png'),
  'shield-bug': require('@/assets/map/shield-bug.png'),
  'shield-star': require('@/assets/map/shield-star.png'),
  volcano: require('@/assets/map/volcano.png'),
  waveform: require('@/assets/map/waveform.png'),
  'weather-hurricane': require('@/assets/map/weather-hurricane.png'),
  'weather-lightning': require('@/assets/map/weather-lightning.png'),
} satisfies Partial<Record<IconName, ImageRequireSource>>;

export type GlyphName = keyof typeof GLYPHS;

/** Mapbox's styles have their own `ferry` and `volcano`, which would take precedence over ours. */
export function getGlyphImageId(name: string): string {
  return `tripoint-${name}`;
}
