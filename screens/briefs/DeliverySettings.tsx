import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@/components/settings/RowGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { Button } from '@/components/ui/Button';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
import { useServices } from '@/contexts/ServicesContext';
import type { Follow, FollowSettings } from '@/domain/follows';
import { parseTimeOfDay } from '@/domain/timePicker';
import { useFollows } from '@/hooks/briefs/useFollows';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsPremium } from '@/hooks/useIsPremium';
import { playSelectionHaptic } from '@/lib/haptics';
import { SPACING } from '@/lib/theme';

export function DeliverySettings({ follow }: { follow: Follow }): ReactNode {
  const { t } = useTranslation('briefs');
  const { TimePicker } = useServices();
  const { formatTime } = useFormatters();
  const { updateFollows } = useFollows();
  const { requestPermission } = usePushPermission();
  const isPremium = useIsPremium();

  function saveSettings(settings: FollowSettings): void {
    playSelectionHaptic();
    updateFollows([follow.regionId], settings);
    if (settings.notificationsEnabled && isPremium) requestPermission();
  }

  const timePicker = (
    <TimePicker
      label={t('delivery.time')}
      value={follow.notifyLocalTime}
      onChange={(notifyLocalTime) => saveSettings({ notifyLocalTime, notificationsEnabled: true })}
      renderButton={(openDialog) => (
        <Button
          variant="secondary"
          icon="clock-outline"
          title={formatTime(parseTimeOfDay(follow.notifyLocalTime))}
          onPress={openDialog}
        />
      )}
    />
  );

  return (
    <RowGroup style={styles.group}>
      <SettingsRow
        role="switch"
        aria-checked={follow.notificationsEnabled}
        title={t('delivery.notify')}
        description={isPremium ? t('delivery.notifyHint') : t('delivery.premiumHint')}
        accessory={<SwitchIndicator isOn={follow.notificationsEnabled} />}
        onPress={() => saveSettings({ notificationsEnabled: !follow.notificationsEnabled })}
      />
      <SettingsRow
        title={t('delivery.time')}
        description={t('delivery.timeHint')}
        accessory={timePicker}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: SPACING.xs, marginBottom: SPACING.lg, paddingVertical: SPACING.xs },
});
