import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import type { ScenePhotoDetail } from '@/adapters/api/generated';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Banner } from '@/components/states/Banner';
import { MessageState } from '@/components/states/MessageState';
import { useColors } from '@/hooks/useColors';
import { SPACING } from '@/lib/theme';

import { PhotoCaption } from './PhotoCaption';
import { PhotoPager } from './PhotoPager';
import { ThumbnailRow } from './ThumbnailRow';

interface PhotoViewerProps {
  photos: ScenePhotoDetail[];
  initialPhotoId: string;
  onRetry: () => void;
}

export function PhotoViewer({ photos, initialPhotoId, onRetry }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation(['incident', 'common']);
  const navigation = useNavigation();
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom;
  const pagerRef = useRef<GalleryRefType>(null);
  const [photoId, setPhotoId] = useState<string | undefined>(initialPhotoId);
  const [hasFailedById, setHasFailedById] = useState<Record<string, boolean>>({});
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];

  function closeViewer(): void {
    // The pager reports a dismissal on several consecutive frames.
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!photo) {
    return (
      <>
        <NavigationBar />
        <MessageState
          icon="image-off-outline"
          title={t('photos.unavailable')}
          message={t('photos.removed')}
          action={{ title: t('common:actions.close'), onPress: closeViewer }}
        />
      </>
    );
  }
  return (
    <View style={[styles.viewer, { paddingBottom }]}>
      {!(photo.id in hasFailedById) && (
        <ActivityIndicator color={colors.textSecondary} style={StyleSheet.absoluteFill} />
      )}
      <NavigationBar title={t('photos.position', { index: index + 1, total: photos.length })} />
      <PhotoPager
        // The pager tracks an index, which a live update that adds or removes a photo would shift.
        key={photos.map(({ id }) => id).join()}
        ref={pagerRef}
        photos={photos}
        initialIndex={index}
        onIndexChange={(newIndex) => setPhotoId(photos[newIndex]?.id)}
        onPhotoSettled={(id, hasFailed) =>
          setHasFailedById((current) => ({ ...current, [id]: hasFailed }))
        }
        onDismiss={closeViewer}
      />
      {hasFailedById[photo.id] && (
        <Banner
          icon="image-off-outline"
          title={t('photos.unavailable')}
          message={t('media.failed')}
          action={{ title: t('common:actions.retry'), onPress: onRetry }}
          style={styles.failure}
        />
      )}
      <PhotoCaption photo={photo} />
      {photos.length > 1 && (
        <ThumbnailRow
          photos={photos}
          selectedIndex={index}
          onSelect={(newIndex) => pagerRef.current?.setIndex(newIndex)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  failure: { marginHorizontal: SPACING.lg },
});
