import type { IconName } from '@/lib/icons';

/** The server writes briefs, analyses and reports in English, and the device translates them. */
export const GENERATED_TEXT_LANGUAGE = 'en';

/** Only a model's text gets the icon that readers associate with AI. */
export const ORIGIN_ICONS = {
  model: 'creation',
  compiled: 'text-box-check-outline',
} as const satisfies Record<string, IconName>;
