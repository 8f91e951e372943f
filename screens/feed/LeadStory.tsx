import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StoryPreview } from '@/components/news/StoryPreview';
import type { StoryRowProps } from '@/components/news/StoryRow';
import { LocatorMap } from '@/components/outline/LocatorMap';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';

export const LeadStory = memo(function LeadStory({ story, onPress }: StoryRowProps): ReactNode {
  const { t } = useTranslation('news');
  const growthBadge = story.recentSourceCount > 0 && (
    <Pill
      icon="trending-up"
      color="green"
      label={t('feed.recentSources', { value: story.recentSourceCount })}
    />
  );
  return (
    <Touchable onPress={() => onPress(story)}>
      <Card style={styles.card}>
        <View style={styles.map}>
          <LocatorMap location={story.location} sourceCount={story.sourceCount} />
        </View>
        <StoryPreview
          story={story}
          headlineVariant="title"
          extraBadge={growthBadge}
          style={styles.preview}
        />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  map: { height: 128 },
  preview: { padding: 14 },
});
