import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Follow } from '@/domain/follows';
import { parseTimeOfDay } from '@/domain/timePicker';
import { useFormatters } from '@/hooks/useFormatters';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/lib/theme';

interface DeliveryButtonProps {
  follow: Follow;
  onPress: () => void;
}

export function DeliveryButton({ follow, onPress }: DeliveryButtonProps): ReactNode {
  const { t } = useTranslation(['briefs', 'common']);
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { regionId, notificationsEnabled, notifyLocalTime } = follow;
  const time = notificationsEnabled
    ? formatTime(parseTimeOfDay(notifyLocalTime))
    : t('delivery.off');
  const color = notificationsEnabled ? 'textPrimary' : 'textSecondary';
  return (
    <Touchable
      aria-label={t('delivery.label', { region: t(`common:regions.${regionId}`), time })}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.pill}>
        <Icon
          name={notificationsEnabled ? 'bell-outline' : 'bell-off-outline'}
          size={15}
          color={color}
        />
        <AppText variant="label" color={color} maxFontSizeMultiplier={1.3}>
          {time}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
