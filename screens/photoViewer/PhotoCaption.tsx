import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScenePhotoDetail } from '@/adapters/api/generated';
import { Headline } from '@/components/translation/Headline';
import { AppText } from '@/components/ui/AppText';
import { INCIDENT_LANGUAGE } from '@/domain/incidents/incident';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/lib/formatters';
import { SPACING } from '@/lib/theme';

export function PhotoCaption({ photo }: { photo: ScenePhotoDetail }): ReactNode {
  const { t } = useTranslation('incident');
  const time = useFormatters().formatTimestamp(photo.takenAt, useNow());
  return (
    <View style={styles.caption}>
      {photo.caption !== null && (
        <Headline variant="bodyStrong" text={photo.caption} language={INCIDENT_LANGUAGE} />
      )}
      {photo.cameraName !== null && (
        <>
          <AppText variant="bodyStrong">{photo.cameraName}</AppText>
          <AppText variant="detail">{t('photos.cameraNote')}</AppText>
        </>
      )}
      <AppText variant="caption" color="textSecondary">
        {joinDetails([time, photo.credit])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the photo still when captions differ in length.
  caption: { minHeight: 100, justifyContent: 'flex-end', gap: SPACING.xs, padding: SPACING.lg },
});
