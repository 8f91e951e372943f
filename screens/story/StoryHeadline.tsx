import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StorySummary } from '@/adapters/api/generated';
import { StoryMetaLine } from '@/components/news/StoryMetaLine';
import { TranslationTag } from '@/components/translation/TranslationTag';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useHeadline } from '@/hooks/translation/useHeadline';
import { SPACING } from '@/lib/theme';

export function StoryHeadline({ story }: { story: StorySummary }): ReactNode {
  const { t } = useTranslation('news');
  const headline = useHeadline(story.headline, story.language);
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  return (
    <View style={styles.container}>
      <StoryMetaLine story={story} />
      <AppText role="heading" variant="detailTitle" selectable>
        {isOriginalShown ? story.headline : headline.text}
      </AppText>
      {headline.status !== 'original' && (
        <View style={styles.translation}>
          {headline.status === 'translated' && (
            <Button
              variant="plain"
              title={isOriginalShown ? t('story.showTranslation') : t('story.showOriginal')}
              onPress={() => setIsOriginalShown(!isOriginalShown)}
            />
          )}
          {!isOriginalShown && <TranslationTag text={story.headline} language={story.language} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  translation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
});
