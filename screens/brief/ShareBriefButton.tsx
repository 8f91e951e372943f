import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BriefDetail } from '@/adapters/api/generated';
import { ShareButton } from '@/components/layout/ShareButton';
import { BRIEF_SECTIONS, convertToPlainText } from '@/domain/briefs';
import { useEditionDate } from '@/hooks/briefs/useEditionDate';
import { joinDetails } from '@/lib/formatters';

export function ShareBriefButton({ brief }: { brief: BriefDetail }): ReactNode {
  const { t } = useTranslation(['briefs', 'common']);
  const { longDate } = useEditionDate(brief);

  const references = brief.citedStories.map(
    ({ citationNumber, story }) =>
      `[${citationNumber}] ${story.headline} (${t('common:sourceCount', { count: story.sourceCount })})`,
  );
  const paragraphs = [
    joinDetails([t(`common:regions.${brief.regionId}`), t(`kind.${brief.kind}`), longDate]),
    ...BRIEF_SECTIONS.map((name) => `${t(`brief.${name}`)}\n${convertToPlainText(brief[name])}`),
    references.join('\n'),
    joinDetails(['Tripoint', t(`common:origin.${brief.origin}`)]),
  ];
  return <ShareButton message={paragraphs.join('\n\n')} />;
}
