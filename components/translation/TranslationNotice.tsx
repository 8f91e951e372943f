import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import type { LanguagePair } from '@/domain/translator';
import { useLanguagePair } from '@/hooks/translation/useLanguagePair';
import { useModelStatus } from '@/hooks/translation/useModel';
import { dismissModelPrompt, useIsModelPromptDismissed } from '@/state/modelPrompts';

import { GoogleAttribution } from './GoogleAttribution';
import { ModelPrompt } from './ModelPrompt';

interface NoticeStyle {
  style?: StyleProp<ViewStyle>;
}

/** Once per screen with texts in `language`: the download prompt, or the provider's attribution. */
export function TranslationNotice({
  language,
  style,
}: NoticeStyle & { language: string }): ReactNode {
  const pair = useLanguagePair(language);
  return pair && <PairNotice pair={pair} style={style} />;
}

function PairNotice({ pair, style }: NoticeStyle & { pair: LanguagePair }): ReactNode {
  const { provider } = useServices().translator;
  const modelStatus = useModelStatus(pair);
  const isDismissed = useIsModelPromptDismissed(pair);

  if (modelStatus === 'installed')
    return provider === 'google' && <GoogleAttribution style={style} />;
  if (isDismissed) return null;
  return <ModelPrompt pair={pair} onDismiss={() => dismissModelPrompt(pair)} style={style} />;
}
