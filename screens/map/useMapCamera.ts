import { useEffect, useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { centerCamera, computeVisibleBounds, fitCamera, type Viewport } from '@/domain/map/camera';
import { type Bounds, hasIntersection } from '@/domain/map/geometry';
import type { Camera, Coordinate } from '@/domain/map/mapView';
import { saveCamera, useMapSettings } from '@/state/mapSettings';

import { LIST_SUMMARY_HEIGHT, MAX_SUMMARY_FRACTION, TOP_PANEL_HEIGHT } from './layout';

const TRANSITION_MS = 700;
const DEBOUNCE_MS = 150;

export interface MapCamera {
  camera: Camera;
  /** The part of the world between the top panel and the collapsed list. */
  bounds: Bounds;
  viewport: Viewport;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleCameraChange: (camera: Camera) => void;
  centerCoordinate: (coordinate: Coordinate, zoom: number) => void;
  fitCoordinates: (coordinates: Coordinate[]) => void;
  /** Pans only if a detail sheet could cover `coordinate`. */
  revealCoordinate: (coordinate: Coordinate) => void;
}

export function useMapCamera(): MapCamera {
  const [camera, setCamera] = useState(() => useMapSettings.getState().lastCamera);
  const [size, setSize] = useState<{ width: number; height: number }>(useWindowDimensions());
  const topInset = useSafeAreaInsets().top + TOP_PANEL_HEIGHT;
  const isMotionReduced = useReducedMotion();
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const viewport = useMemo(
    () => ({ width: size.width, height: size.height, topInset, bottomInset: LIST_SUMMARY_HEIGHT }),
    [size.width, size.height, topInset],
  );

  useEffect(() => () => clearTimeout(debounceTimer.current), []);

  function moveCamera(target: Camera): void {
    clearTimeout(debounceTimer.current);
    setCamera({ ...target, transitionMs: isMotionReduced ? 0 : TRANSITION_MS });
  }

  return {
    camera,
    viewport,
    bounds: useMemo(() => computeVisibleBounds(camera, viewport), [camera, viewport]),
    handleLayout({ nativeEvent: { layout } }) {
      // A hidden tab can be laid out at zero size.
      if (layout.height > 0) setSize(layout);
    },
    handleCameraChange(currentCamera) {
      clearTimeout(debounceTimer.current);
      debounceTimer.current = setTimeout(() => {
        setCamera(currentCamera);
        saveCamera(currentCamera);
      }, DEBOUNCE_MS);
    },
    centerCoordinate: (coordinate, zoom) => moveCamera(centerCamera(coordinate, zoom, viewport)),
    fitCoordinates: (coordinates) => moveCamera(fitCamera(coordinates, camera.zoom, viewport)),
    revealCoordinate(coordinate) {
      const aboveSheet = { ...viewport, bottomInset: viewport.height * MAX_SUMMARY_FRACTION };
      const visibleBounds = computeVisibleBounds(camera, aboveSheet);
      if (hasIntersection([...coordinate, ...coordinate], visibleBounds)) return;
      moveCamera(centerCamera(coordinate, camera.zoom, aboveSheet));
    },
  };
}
