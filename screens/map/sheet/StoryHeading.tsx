import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapFeature } from '@/adapters/api/generated';
import { useLocationFormatter } from '@/components/map/useLocationFormatter';
import { SourceCountBadge } from '@/components/news/SourceCountBadge';
import { Headline } from '@/components/translation/Headline';
import { TranslationTag } from '@/components/translation/TranslationTag';
import { AppText } from '@/components/ui/AppText';
import { getFeatureTime, SOURCE_LANGUAGE } from '@/domain/map/features';
import { useAge } from '@/hooks/useAge';
import { joinDetails } from '@/lib/formatters';
import { SPACING } from '@/lib/theme';

import type { HeadingSize } from './ItemHeading';

export function StoryHeading({
  feature,
  isLarge,
}: HeadingSize & { feature: MapFeature }): ReactNode {
  const formatLocation = useLocationFormatter();
  const age = useAge(getFeatureTime(feature));
  const { title, language, sourceCount, locationName } = feature.properties;
  const headline = { text: title, language: language ?? SOURCE_LANGUAGE };
  return (
    <>
      <Headline
        {...headline}
        role={isLarge ? 'heading' : undefined}
        variant={isLarge ? 'title' : 'headline'}
      />
      <View style={styles.details}>
        <SourceCountBadge count={sourceCount ?? 0} />
        <TranslationTag {...headline} />
        <AppText variant="caption" color="textSecondary">
          {joinDetails([locationName && formatLocation(locationName), age])}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginTop: SPACING.sm,
  },
});
