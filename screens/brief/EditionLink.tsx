import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BriefPreview } from '@/adapters/api/generated';
import { EditionMetaLine } from '@/components/briefs/EditionMetaLine';
import { Headline } from '@/components/translation/Headline';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { GENERATED_TEXT_LANGUAGE } from '@/domain/generatedText';
import { SPACING } from '@/lib/theme';

export function EditionLink({ brief }: { brief: BriefPreview }): ReactNode {
  const { t } = useTranslation('briefs');
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.dispatch(StackActions.push('Brief', { briefId: brief.id }))}
    >
      <Card style={styles.card}>
        <View style={styles.text}>
          <EditionMetaLine brief={brief} />
          {brief.status === 'written' ? (
            <Headline
              text={brief.summary ?? ''}
              language={GENERATED_TEXT_LANGUAGE}
              variant="bodyStrong"
            />
          ) : (
            <AppText variant="bodyStrong" color="textSecondary">
              {t(`${brief.status}.title`)}
            </AppText>
          )}
        </View>
        <Icon name="chevron-right" size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
});
