import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BriefPreview } from '@/adapters/api/generated';
import { MetaLine } from '@/components/ui/MetaLine';
import { useEditionDate } from '@/hooks/briefs/useEditionDate';

export function EditionMetaLine({ brief }: { brief: BriefPreview }): ReactNode {
  const { t } = useTranslation('briefs');
  const { shortDate } = useEditionDate(brief);
  return (
    <MetaLine
      label={t(`kind.${brief.kind}`)}
      color="accentText"
      details={[shortDate, brief.storyCount > 0 && t('storyCount', { count: brief.storyCount })]}
    />
  );
}
