import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandMark } from '@/components/ui/BrandMark';
import { Pill } from '@/components/ui/Pill';

export function SourceCountBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill label={t('sourceCount', { count })} color="accentText" glyph={<BrandMark size={12} />} />
  );
}
