import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { DispatchClipDetail } from '@/adapters/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { formatPosition, isRunning, type PlaybackStatus } from '@/domain/incidents/playback';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import { RADII, SPACING } from '@/lib/theme';

interface ClipHeaderProps {
  clip: DispatchClipDetail;
  status: PlaybackStatus;
  isExpanded: boolean;
  onPress: () => void;
}

/** The whole row is the clip's play and pause button. */
export function ClipHeader({ clip, status, isExpanded, onPress }: ClipHeaderProps): ReactNode {
  const { t } = useTranslation('incident');
  const styles = useStyles();
  const colors = useColors();
  const time = useFormatters().formatTime(clip.recordedAt);
  const label = clip.label ?? t('radio.title');
  return (
    <Touchable
      aria-label={t(isRunning(status) ? 'radio.pause' : 'radio.play', { label, time })}
      aria-busy={status === 'loading'}
      onPress={onPress}
      style={styles.header}
    >
      <View style={[styles.button, isExpanded && styles.expandedButton]}>
        {status === 'loading' ? (
          <ActivityIndicator color={colors.onFill} />
        ) : (
          <Icon
            name={status === 'playing' ? 'pause' : 'play'}
            size={26}
            color={isExpanded ? 'onFill' : 'textPrimary'}
          />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('radio.recordedAt', { time })}
        </AppText>
      </View>
      {!isExpanded && (
        <AppText variant="clock" color="textSecondary">
          {formatPosition(clip.durationS)}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  button: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  expandedButton: { backgroundColor: colors.accentFill },
  text: { flex: 1, gap: 1 },
}));
