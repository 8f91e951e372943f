import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/states/Banner';
import { StaleBanner } from '@/components/states/StaleBanner';
import { isUncoveredView } from '@/domain/map/coverage';
import type { MapData } from '@/hooks/map/useMapData';
import { useIsOnline } from '@/hooks/useConnectivity';

import type { MapCamera } from './useMapCamera';
import type { MapFailureState } from './useMapFailure';

interface MapNoticeProps {
  data: MapData;
  mapCamera: MapCamera;
  mapFailure: MapFailureState;
  /** Hides the coverage notice, which would cover the selected item. */
  hasSelection: boolean;
}

/** Gives the most important reason why the map shows less than is happening, if there is one. */
export function MapNotice({
  data,
  mapCamera,
  mapFailure,
  hasSelection,
}: MapNoticeProps): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const isOnline = useIsOnline();

  if (!isOnline || data.status.isError) {
    return <StaleBanner query={data.status} formatMessage={(time) => t('stale', { time })} />;
  }

  const { failure, reloadMap } = mapFailure;
  if (failure) {
    const retryAction = { title: t('common:actions.retry'), onPress: reloadMap };
    return (
      <Banner
        icon="map-marker-off-outline"
        title={t(`failures.${failure}.title`)}
        message={t(`failures.${failure}.message`)}
        action={failure === 'tiles' ? retryAction : undefined}
      />
    );
  }

  const areas = data.visibleLayers.find(({ id }) => id === 'us_incidents')?.coverageAreas;
  if (hasSelection || !areas || !isUncoveredView(mapCamera.camera, mapCamera.bounds, areas))
    return null;
  const areaNames = [...new Set(areas.map(({ name }) => name))].join(', ');
  return (
    <Banner
      icon="access-point-off"
      color="sky"
      title={t('coverage.title')}
      message={areaNames ? t('coverage.message', { areaNames }) : t('coverage.noFeeds')}
    />
  );
}
