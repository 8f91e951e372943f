import { View } from 'react-native';

import type { MapViewProps } from '@/domain/map/mapView';

/** Exposes its props on a view, so that a test can read the sources and call the handlers. */
export function FakeMapView(props: MapViewProps) {
  return <View testID={props.isInteractive ? 'map' : 'mini-map'} {...props} />;
}
