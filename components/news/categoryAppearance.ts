import type { Category } from '@/adapters/api/generated';
import type { IconName } from '@/lib/icons';
import type { ColorName } from '@/lib/theme';

export const CATEGORY_APPEARANCE: Record<Category, { icon: IconName; color: ColorName }> = {
  conflict: { icon: 'sword-cross', color: 'red' },
  politics: { icon: 'bank', color: 'sky' },
  security: { icon: 'shield-alert', color: 'orange' },
  business: { icon: 'chart-line', color: 'green' },
  scitech: { icon: 'flask', color: 'teal' },
  sanctions: { icon: 'gavel', color: 'accentText' },
  nuclear: { icon: 'radioactive', color: 'amber' },
  entertainment: { icon: 'drama-masks', color: 'pink' },
};
