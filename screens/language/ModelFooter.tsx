import type { ReactNode } from 'react';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ModelPrompt } from '@/components/translation/ModelPrompt';
import { GENERATED_TEXT_LANGUAGE } from '@/domain/generatedText';
import { useLanguagePair } from '@/hooks/translation/useLanguagePair';

/** The state of the chosen language's model, even if its prompt was dismissed elsewhere. */
export function ModelFooter(): ReactNode {
  const pair = useLanguagePair(GENERATED_TEXT_LANGUAGE);
  if (!pair) return null;
  return (
    <ScreenFooter hasDivider>
      <ModelPrompt pair={pair} />
    </ScreenFooter>
  );
}
