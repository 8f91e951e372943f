import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { BriefPreview, Region } from '@/adapters/api/generated';
import { BriefNotice } from '@/components/briefs/BriefNotice';
import { RegionThumbnail } from '@/components/outline/RegionThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { Follow } from '@/domain/follows';
import { useIsPremium } from '@/hooks/useIsPremium';
import { usePaywall } from '@/hooks/usePaywall';
import { SPACING } from '@/lib/theme';

import { DeliveryButton } from './DeliveryButton';
import { DailyBriefRow, WeeklyDigestRow } from './EditionRows';

/** In a narrower window the button moves below a long name, which would otherwise break mid-word. */
const MIN_SINGLE_ROW_WIDTH = 360;

interface RegionCardProps {
  follow: Follow;
  region: Region | undefined;
  onEditDelivery: () => void;
}

export function RegionCard({ follow, region, onEditDelivery }: RegionCardProps): ReactNode {
  const { t } = useTranslation(['briefs', 'common']);
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const openPaywall = usePaywall();
  const { width, fontScale } = useWindowDimensions();
  const flexWrap = width < MIN_SINGLE_ROW_WIDTH * fontScale ? 'wrap' : 'nowrap';

  function openBrief(brief: BriefPreview): void {
    const showBrief = (): void => navigation.navigate('Brief', { briefId: brief.id });
    if (isPremium) showBrief();
    else openPaywall(t('featureName'), showBrief);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <RegionThumbnail regionId={follow.regionId} size={44} />
        <View style={[styles.titleRow, { flexWrap }]}>
          <AppText role="heading" variant="title" style={styles.name}>
            {t(`common:regions.${follow.regionId}`)}
          </AppText>
          <DeliveryButton follow={follow} onPress={onEditDelivery} />
        </View>
      </View>
      <View style={styles.daily}>
        {region?.latestDaily ? (
          <DailyBriefRow brief={region.latestDaily} onPress={openBrief} />
        ) : (
          <BriefNotice status="upcoming" kind="daily" />
        )}
      </View>
      {region?.latestWeekly && <WeeklyDigestRow brief={region.latestWeekly} onPress={openBrief} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1, fontSize: 17, lineHeight: 21 },
  daily: { paddingVertical: SPACING.md },
});
