import type { Coordinate } from './map/mapView';

export interface DeviceLocation {
  /** Shows the system prompt if it has not been answered. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Rejects when the device cannot determine its position. */
  getCoordinate(): Promise<Coordinate>;
}
