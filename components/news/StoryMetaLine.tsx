import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StorySummary } from '@/adapters/api/generated';
import { useLocationFormatter } from '@/components/map/useLocationFormatter';
import { MetaLine } from '@/components/ui/MetaLine';
import { useAge } from '@/hooks/useAge';

import { CATEGORY_APPEARANCE } from './categoryAppearance';

export function StoryMetaLine({ story }: { story: StorySummary }): ReactNode {
  const { t } = useTranslation('news');
  const formatLocation = useLocationFormatter();
  const age = useAge(story.verifiedAt);
  return (
    <MetaLine
      label={t(`categories.${story.category}`)}
      color={CATEGORY_APPEARANCE[story.category].color}
      details={[story.location && formatLocation(story.location.name), age]}
    />
  );
}
