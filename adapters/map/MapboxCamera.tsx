import { Camera as NativeCamera } from '@rnmapbox/maps';
import { type ReactNode, useEffect, useRef, useState } from 'react';

import { type Camera, MAX_ZOOM, MIN_ZOOM } from '@/domain/map/mapView';

export function MapboxCamera({ camera }: { camera: Camera }): ReactNode {
  const cameraRef = useRef<NativeCamera>(null);
  const [defaultSettings] = useState({ centerCoordinate: camera.center, zoomLevel: camera.zoom });

  useEffect(() => {
    if (camera.transitionMs === undefined) return;
    cameraRef.current?.setCamera({
      centerCoordinate: camera.center,
      zoomLevel: camera.zoom,
      animationDuration: camera.transitionMs,
      animationMode: camera.transitionMs > 0 ? 'flyTo' : 'none',
    });
  }, [camera]);

  return (
    <NativeCamera
      ref={cameraRef}
      defaultSettings={defaultSettings}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
    />
  );
}
