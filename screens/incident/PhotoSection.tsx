import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { ScenePhotoDetail } from '@/adapters/api/generated';
import { PhotoImage } from '@/components/incidents/PhotoImage';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { applyOpacity, RADII, SPACING } from '@/lib/theme';

export function PhotoSection({ photos }: { photos: ScenePhotoDetail[] }): ReactNode {
  const { t } = useTranslation('incident');
  const styles = useStyles();
  return (
    <>
      <SectionHeader title={t('photos.title')} detail={String(photos.length)} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        {photos.map((photo) => (
          <PhotoTile key={photo.id} photo={photo} />
        ))}
      </ScrollView>
      {photos.some((photo) => photo.cameraName) && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {t('photos.cameraNote')}
        </AppText>
      )}
    </>
  );
}

function PhotoTile({ photo }: { photo: ScenePhotoDetail }): ReactNode {
  const { t } = useTranslation('incident');
  const styles = useStyles();
  const navigation = useNavigation();
  const time = useFormatters().formatTime(photo.takenAt);
  return (
    <Touchable
      aria-label={t('photos.open', { time })}
      onPress={() =>
        navigation.navigate('PhotoViewer', { incidentId: photo.incidentId, photoId: photo.id })
      }
      style={styles.tile}
    >
      <PhotoImage photo={photo} size="thumbnail" />
      <View style={styles.time}>
        {photo.cameraName !== null && <Icon name="cctv" size={13} color="onFill" />}
        <AppText variant="clock" color="onFill">
          {time}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  listContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  tile: {
    width: 156,
    height: 112,
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.border,
  },
  time: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 7,
    backgroundColor: applyOpacity(colors.media, 0.65),
  },
  note: { marginTop: SPACING.sm },
}));
