import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { useServices } from '@/contexts/ServicesContext';
import { useHeadline } from '@/hooks/translation/useHeadline';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/lib/theme';

/** Says that the headline `text` was translated from `language`, or that it could not be. */
export function TranslationTag({ text, language }: { text: string; language: string }): ReactNode {
  const { t } = useTranslation('translation');
  const { formatLanguage } = useFormatters();
  const { provider } = useServices().translator;
  const { status } = useHeadline(text, language);

  if (status === 'untranslated') return <Pill label={t('untranslated')} />;
  if (status !== 'translated') return null;
  return (
    <View style={styles.tag}>
      <Icon
        name={provider === 'google' ? 'google-translate' : 'translate'}
        size={14}
        color="textSecondary"
      />
      <AppText variant="caption" color="textSecondary">
        {t('from', { language: formatLanguage(language) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
