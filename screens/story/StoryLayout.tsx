import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { StoryDetail, StoryLocation } from '@/adapters/api/generated';
import { MapHeaderLayout, SHEET_OVERLAP } from '@/components/layout/MapHeaderLayout';
import { ShareButton } from '@/components/layout/ShareButton';
import { LocatorMap } from '@/components/outline/LocatorMap';
import { IconButton } from '@/components/ui/IconButton';
import { useHeadline } from '@/hooks/translation/useHeadline';
import type { MapFocus } from '@/lib/routes';
import { MIN_TOUCH_SIZE } from '@/lib/theme';

interface StoryLayoutProps extends Pick<ScrollViewProps, 'refreshControl'> {
  story: StoryDetail;
  isLocked?: boolean;
  children: ReactNode;
}

/** The locator map and the navigation bar around a story. */
export function StoryLayout({ story, isLocked = false, ...props }: StoryLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const headline = useHeadline(story.headline, story.language).text;
  return (
    <MapHeaderLayout
      title={headline}
      actions={!isLocked && <StoryActions story={story} headline={headline} />}
      header={
        <LocatorMap
          location={story.location}
          sourceCount={story.sourceCount}
          topInset={insets.top + MIN_TOUCH_SIZE}
          bottomInset={SHEET_OVERLAP}
        />
      }
      {...props}
    />
  );
}

function StoryActions({ story, headline }: { story: StoryDetail; headline: string }): ReactNode {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const mapLocation = story.status === 'verified' && story.location;
  const shareLines = [
    headline,
    t('story.shareNote', { value: story.sourceCount }),
    story.sources[0]?.url,
  ];

  function showOnMap({ latitude, longitude }: StoryLocation): void {
    const params: MapFocus = { storyId: story.id, latitude, longitude };
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map', params }));
  }

  return (
    <>
      {mapLocation && (
        <IconButton
          icon="map-outline"
          label={t('story.showOnMap')}
          onPress={() => showOnMap(mapLocation)}
        />
      )}
      <ShareButton message={shareLines.join('\n')} />
    </>
  );
}
