import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import type { Interruption } from '@/domain/playback';
import { useColors } from '@/hooks/useColors';
import { useScreenReaderAnnouncement } from '@/hooks/useScreenReaderAnnouncement';
import type { IconName } from '@/lib/icons';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme';

const ICONS: Record<Interruption, IconName> = {
  unavailable: 'television-off',
  offline: 'wifi-off',
  ended: 'television-stop',
};

interface InterruptionNoticeProps {
  interruption: Interruption;
  onRetry: () => void;
}

/** Covers the player. It scrolls, because large text can outgrow the video's fixed height. */
export function InterruptionNotice({ interruption, onRetry }: InterruptionNoticeProps): ReactNode {
  const { t } = useTranslation(['liveTv', 'common']);
  const backgroundColor = useColors().media;
  const title = t(`${interruption}.title`);
  useScreenReaderAnnouncement(title);

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
    >
      <Icon name={ICONS[interruption]} color="textSecondary" size={34} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText variant="detail" color="textSecondary" align="center">
        {t(`${interruption}.message`)}
      </AppText>
      <Button
        title={t(interruption === 'ended' ? 'ended.action' : 'common:actions.retry')}
        icon="refresh"
        onPress={onRetry}
        style={styles.button}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
  },
  button: { minHeight: MIN_TOUCH_SIZE, marginTop: SPACING.md },
});
