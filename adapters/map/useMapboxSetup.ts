import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useState } from 'react';

import type { MapViewProps } from '@/domain/map/mapView';

let configuredToken: string | undefined;

/** Returns whether a native map can be created. On Android, one without a token crashes the app. */
export function useMapboxSetup(
  accessToken: string | undefined,
  onFailure: MapViewProps['onFailure'],
): boolean {
  const [isReady, setIsReady] = useState(false);
  const reportFailure = useEffectEvent(() => onFailure?.('unavailable'));

  useEffect(() => {
    configureMapbox(accessToken).then(
      () => setIsReady(true),
      () => reportFailure(),
    );
  }, [accessToken]);

  return isReady;
}

async function configureMapbox(accessToken: string | undefined): Promise<void> {
  if (!accessToken) throw new Error('EXPO_PUBLIC_MAPBOX_TOKEN is not set');
  if (accessToken === configuredToken) return;
  await setAccessToken(accessToken);
  // On Android this call creates a native map and never destroys it, so it follows the token
  // and is not repeated for each view.
  setTelemetryEnabled(false);
  configuredToken = accessToken;
}
