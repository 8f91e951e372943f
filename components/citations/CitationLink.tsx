import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable, type TouchableProps } from '@/components/ui/Touchable';

export interface Citation {
  citationNumber: number;
  /** The headline or outlet that is cited. */
  title: string;
  onPress: () => void;
}

interface CitationLinkProps extends TouchableProps {
  citation: Citation;
}

export function CitationLink({ citation, ...props }: CitationLinkProps): ReactNode {
  const { t } = useTranslation('briefs');
  return (
    <Touchable
      role="link"
      aria-label={t('citation', { number: citation.citationNumber, title: citation.title })}
      onPress={citation.onPress}
      {...props}
    />
  );
}
