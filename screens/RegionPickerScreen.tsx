import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { RegionId } from '@/adapters/api/generated';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { REGION_IDS, RegionGrid } from '@/components/regions/RegionGrid';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useFollows } from '@/hooks/briefs/useFollows';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import { useIsPremium } from '@/hooks/useIsPremium';
import type { RootScreenProps } from '@/lib/routes';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme';

export function RegionPickerScreen({ navigation }: RootScreenProps<'RegionPicker'>): ReactNode {
  const { t } = useTranslation(['briefs', 'common']);
  const { follows, followRegions, unfollowRegion } = useFollows();
  const { requestPermission } = usePushPermission();
  const isPremium = useIsPremium();

  function toggleRegion(regionId: RegionId, isSelected: boolean): void {
    if (isSelected) followRegions([regionId]);
    else unfollowRegion(regionId);
  }

  function finishSelection(): void {
    if (isPremium && follows.some((follow) => follow.notificationsEnabled)) requestPermission();
    navigation.goBack();
  }

  return (
    <Screen>
      <NavigationBar title={t('picker.title')} />
      <View style={styles.summary}>
        <AppText variant="detail" color="textSecondary" style={styles.count}>
          {t('following', { followCount: follows.length, regionCount: REGION_IDS.length })}
        </AppText>
        {follows.length < REGION_IDS.length && (
          <Button
            variant="plain"
            title={t('picker.followAll')}
            onPress={() => followRegions(REGION_IDS)}
          />
        )}
      </View>
      <ScrollView contentContainerStyle={styles.grid}>
        <RegionGrid
          selectedIds={follows.map((follow) => follow.regionId)}
          onToggle={toggleRegion}
        />
      </ScrollView>
      <ScreenFooter hasDivider>
        <Button title={t('common:actions.done')} onPress={finishSelection} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  count: { flex: 1 },
  grid: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
