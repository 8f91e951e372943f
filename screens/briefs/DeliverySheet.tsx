import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RegionId } from '@/adapters/api/generated';
import { ModalSheet } from '@/components/layout/ModalSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import type { Follow, FollowSettings } from '@/domain/follows';
import { parseTimeOfDay } from '@/domain/timePicker';
import { useFollows } from '@/hooks/briefs/useFollows';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsPremium } from '@/hooks/useIsPremium';
import { playSelectionHaptic } from '@/lib/haptics';
import { SPACING } from '@/lib/theme';

interface DeliverySheetProps {
  regionId: RegionId;
  isOpen: boolean;
  onClose: () => void;
}

export function DeliverySheet({ regionId, isOpen, onClose }: DeliverySheetProps): ReactNode {
  const { t } = useTranslation(['briefs', 'common']);
  const { follows, unfollowRegion } = useFollows();
  const follow = follows.find((item) => item.regionId === regionId);
  const region = t(`common:regions.${regionId}`);
  return (
    <ModalSheet isOpen={isOpen && follow !== undefined} title={region} onClose={onClose}>
      {follow && <DeliverySettings follow={follow} />}
      <Button
        variant="destructive"
        title={t('delivery.unfollow')}
        onPress={() => {
          onClose();
          unfollowRegion(regionId);
        }}
      />
    </ModalSheet>
  );
}

function DeliverySettings({ follow }: { follow: Follow }): ReactNode {
  const { t } = useTranslation('briefs');
  const styles = useStyles();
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

  return (
    <Card style={styles.card}>
      <Touchable
        role="switch"
        aria-checked={follow.notificationsEnabled}
        onPress={() => saveSettings({ notificationsEnabled: !follow.notificationsEnabled })}
      >
        <SettingRow
          title={t('delivery.notify')}
          hint={isPremium ? t('delivery.notifyHint') : t('delivery.premiumHint')}
        >
          <SwitchIndicator isOn={follow.notificationsEnabled} />
        </SettingRow>
      </Touchable>
      <View style={styles.divider} />
      <SettingRow title={t('delivery.time')} hint={t('delivery.timeHint')}>
        <TimePicker
          label={t('delivery.time')}
          value={follow.notifyLocalTime}
          onChange={(notifyLocalTime) =>
            saveSettings({ notifyLocalTime, notificationsEnabled: true })
          }
          renderButton={(openDialog) => (
            <Button
              variant="secondary"
              icon="clock-outline"
              title={formatTime(parseTimeOfDay(follow.notifyLocalTime))}
              onPress={openDialog}
            />
          )}
        />
      </SettingRow>
    </Card>
  );
}

interface SettingRowProps {
  title: string;
  hint: string;
  children: ReactNode;
}

function SettingRow({ title, hint, children }: SettingRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: SPACING.md, marginTop: SPACING.xs, marginBottom: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.border },
}));
