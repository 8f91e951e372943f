import { secondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoryDetail } from '@/adapters/api/generated';
import { StatRow } from '@/components/ui/StatRow';
import { useFormatters } from '@/hooks/useFormatters';

export function CorroborationStats({ story }: { story: StoryDetail }): ReactNode {
  const { t } = useTranslation('news');
  const { formatDuration, formatNumber } = useFormatters();
  const minutesToVerify = Math.max(1, story.secondsToVerify / secondsInMinute);
  return (
    <StatRow
      stats={[
        { value: formatNumber(story.sourceCount), label: t('story.independent') },
        {
          value: formatNumber(story.countryCount),
          label: t('story.countries', { count: story.countryCount }),
        },
        { value: formatDuration(minutesToVerify), label: t('story.timeToVerify') },
      ]}
    />
  );
}
