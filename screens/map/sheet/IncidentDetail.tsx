import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapFeature } from '@/adapters/api/generated';
import { joinDetails } from '@/lib/formatters';

import { DetailActions } from './DetailActions';
import { DetailLayout, type DetailProps } from './DetailLayout';
import { FeatureHeading } from './ItemHeading';

export function IncidentDetail({
  feature,
  ...props
}: DetailProps & { feature: MapFeature }): ReactNode {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const { title, locationName, detailRef } = feature.properties;

  function openIncident(): void {
    if (detailRef) navigation.navigate('Incident', { incidentId: detailRef });
  }

  return (
    <DetailLayout heading={<FeatureHeading feature={feature} isLarge />} {...props}>
      <DetailActions
        primaryAction={{ title: t('incident.open'), onPress: openIncident }}
        shareSummary={joinDetails([title, locationName])}
      />
    </DetailLayout>
  );
}
