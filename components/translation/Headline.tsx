import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { useHeadline } from '@/hooks/translation/useHeadline';

interface HeadlineProps extends Omit<AppTextProps, 'children'> {
  text: string;
  language: string;
}

/** A headline in the reader's language, or the original until a translation is available. */
export function Headline({ text, language, ...props }: HeadlineProps): ReactNode {
  return (
    <AppText variant="headline" {...props}>
      {useHeadline(text, language).text}
    </AppText>
  );
}
