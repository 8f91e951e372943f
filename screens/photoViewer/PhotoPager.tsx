import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';

import type { ScenePhotoDetail } from '@/adapters/api/generated';
import { PhotoImage } from '@/components/incidents/PhotoImage';
import { SPACING } from '@/lib/theme';

const MAX_ZOOM_SCALE = 4;
const DISMISS_DISTANCE = 120;

interface PhotoPagerProps {
  ref: Ref<GalleryRefType>;
  photos: ScenePhotoDetail[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
  onPhotoSettled: (photoId: string, hasFailed: boolean) => void;
  onDismiss: () => void;
}

/** Swipe to change photo, pinch or double-tap to zoom, and drag vertically to dismiss. */
export function PhotoPager({
  ref,
  photos,
  initialIndex,
  onIndexChange,
  onPhotoSettled,
  onDismiss,
}: PhotoPagerProps): ReactNode {
  const { t } = useTranslation('incident');
  const [size, setSize] = useState<{ width: number; height: number }>(useWindowDimensions());

  function handleVerticalPull({ translateY, released }: VerticalPullOptions): void {
    'worklet';
    if (released && Math.abs(translateY) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
  }

  return (
    <View style={styles.pager} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Gallery
        ref={ref}
        data={photos}
        keyExtractor={(photo) => photo.id}
        initialIndex={initialIndex}
        windowSize={3}
        gap={SPACING.lg}
        maxScale={MAX_ZOOM_SCALE}
        onIndexChange={onIndexChange}
        onVerticalPull={handleVerticalPull}
        renderItem={(photo) => (
          <View
            accessible
            role="img"
            aria-label={photo.caption ?? photo.cameraName ?? t('photos.title')}
            style={fitContainer(photo.width / photo.height, size)}
          >
            <PhotoImage
              photo={photo}
              size="full"
              onSettled={(hasFailed) => onPhotoSettled(photo.id, hasFailed)}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
