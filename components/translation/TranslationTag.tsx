import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCaption } from '@/components/ui/IconCaption';
import { Pill } from '@/components/ui/Pill';
import { useServices } from '@/contexts/ServicesContext';
import { useHeadline } from '@/hooks/translation/useHeadline';
import { useFormatters } from '@/hooks/useFormatters';

/** Says that the headline `text` was translated from `language`, or that it could not be. */
export function TranslationTag({ text, language }: { text: string; language: string }): ReactNode {
  const { t } = useTranslation('translation');
  const { formatLanguage } = useFormatters();
  const { provider } = useServices().translator;
  const { status } = useHeadline(text, language);

  if (status === 'untranslated') return <Pill label={t('untranslated')} />;
  if (status !== 'translated') return null;
  return (
    <IconCaption
      icon={provider === 'google' ? 'google-translate' : 'translate'}
      text={t('from', { language: formatLanguage(language) })}
    />
  );
}
