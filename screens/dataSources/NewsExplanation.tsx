import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconParagraph } from '@/components/settings/IconParagraph';
import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/lib/theme';

export function NewsExplanation(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <BrandMark size={21} />
        <AppText role="heading" variant="headline" style={styles.title}>
          {t('sources.news.title')}
        </AppText>
      </View>
      <IconParagraph icon="rss" text={t('sources.news.feeds')} />
      <IconParagraph icon="check-decagram-outline" text={t('sources.news.rule')} />
      <IconParagraph icon="call-merge" text={t('sources.news.independence')} />
      <IconParagraph icon="scale-balance" text={t('sources.news.caveat')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
