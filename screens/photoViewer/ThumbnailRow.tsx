import { makeStyles } from '@rneui/themed';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ScenePhotoDetail } from '@/adapters/api/generated';
import { PhotoImage } from '@/components/incidents/PhotoImage';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/lib/theme';

const THUMBNAIL_SIZE = 56;
const PRECEDING_THUMBNAIL_COUNT = 2;

interface ThumbnailRowProps {
  photos: ScenePhotoDetail[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function ThumbnailRow({ photos, selectedIndex, onSelect }: ThumbnailRowProps): ReactNode {
  const { t } = useTranslation('incident');
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const animated = !useReducedMotion();

  useEffect(() => {
    const firstIndex = Math.max(0, selectedIndex - PRECEDING_THUMBNAIL_COUNT);
    scrollViewRef.current?.scrollTo({ x: firstIndex * (THUMBNAIL_SIZE + SPACING.sm), animated });
  }, [selectedIndex, animated]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('photos.position', { index: index + 1, total: photos.length })}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.thumbnail, index === selectedIndex && styles.selectedThumbnail]}
        >
          <PhotoImage photo={photo} size="thumbnail" />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedThumbnail: { borderColor: colors.accentText },
}));
