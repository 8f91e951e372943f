import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapFeature } from '@/adapters/api/generated';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { AppText } from '@/components/ui/AppText';
import { getDetailRef } from '@/domain/map/features';
import { useIncident } from '@/hooks/incidents/useIncident';
import { joinDetails } from '@/lib/formatters';
import { TEXT_VARIANTS } from '@/lib/theme';

import { DetailActions } from './DetailActions';
import { DetailLayout, type DetailProps } from './DetailLayout';
import { FeatureHeading } from './ItemHeading';

export function IncidentDetail({
  feature,
  ...props
}: DetailProps & { feature: MapFeature }): ReactNode {
  const { t } = useTranslation(['map', 'incident']);
  const navigation = useNavigation();
  const incidentId = getDetailRef(feature);
  const { data: incident, isLoading } = useIncident(incidentId);
  const { title, locationName } = feature.properties;
  return (
    <DetailLayout heading={<FeatureHeading feature={feature} isLarge />} {...props}>
      {isLoading && (
        <Skeleton>
          <SkeletonBlock
            width="70%"
            height={TEXT_VARIANTS.body.lineHeight + TEXT_VARIANTS.detail.lineHeight}
          />
        </Skeleton>
      )}
      {incident && (
        <View>
          <AppText>{incident.address}</AppText>
          <AppText variant="detail" color="textSecondary">
            {joinDetails([
              locationName,
              incident.unitCount > 0 && t('incident:units.assigned', { count: incident.unitCount }),
            ])}
          </AppText>
        </View>
      )}
      <DetailActions
        primaryAction={{
          title: t('detail.openIncident'),
          onPress: () => navigation.navigate('Incident', { incidentId }),
        }}
        shareSummary={joinDetails([title, incident?.address, locationName])}
      />
    </DetailLayout>
  );
}
