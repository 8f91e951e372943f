import type { Coordinate } from '@/domain/map/mapView';

export const DEVICE_COORDINATE: Coordinate = [-9.14, 38.72];

/** Grants permission. To deny it: `location.requestPermission.mockResolvedValue(false)`. */
export function createFakeLocation() {
  return {
    requestPermission: jest.fn(async () => true),
    getCoordinate: jest.fn(async () => DEVICE_COORDINATE),
  };
}
