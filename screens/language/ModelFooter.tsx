import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModelPrompt } from '@/components/translation/ModelPrompt';
import { GENERATED_TEXT_LANGUAGE } from '@/domain/generatedText';
import { useLanguagePair } from '@/hooks/translation/useLanguagePair';
import { SPACING } from '@/lib/theme';

/** The state of the chosen language's model, even if its prompt was dismissed elsewhere. */
export function ModelFooter(): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  const pair = useLanguagePair(GENERATED_TEXT_LANGUAGE);
  if (!pair) return null;
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <ModelPrompt pair={pair} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
