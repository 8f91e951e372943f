import type { Page } from '@playwright/test';
import type { Point } from 'geojson';
import type { Map as MapLibre } from 'maplibre-gl';

import type { Camera } from '@/domain/map/mapView';

import { expect } from './test';

/** Set by the preview's map. These functions read its canvas, which has no DOM. */
declare const window: { tripointMap?: MapLibre; tripointMiniMap?: MapLibre };

export async function waitForMapIdle(page: Page) {
  await page.waitForFunction(() => window.tripointMap?.loaded() && !window.tripointMap.isMoving());
}

export async function waitForMiniMap(page: Page) {
  await page.waitForFunction(() => {
    const map = window.tripointMiniMap;
    return map?.getLayer('marker-ring') !== undefined && map.loaded();
  });
}

export function getCamera(page: Page) {
  return page.evaluate(() => {
    const map = window.tripointMap!;
    return { center: map.getCenter().toArray(), zoom: map.getZoom() };
  });
}

export async function moveCamera(page: Page, camera: Camera) {
  await waitForMapIdle(page);
  await page.evaluate((target) => void window.tripointMap!.jumpTo(target), camera);
  await waitForMapIdle(page);
}

/** Returns the properties and screen position of each point that a style layer draws. */
export function listDrawnPoints(page: Page, styleLayerId: string) {
  return page.evaluate((id) => {
    const map = window.tripointMap;
    if (!map?.getLayer(id)) return [];
    return map.queryRenderedFeatures({ layers: [id] }).map(({ geometry, properties }) => {
      const { x, y } = map.project((geometry as Point).coordinates as [number, number]);
      return { x, y, properties: { ...properties } };
    });
  }, styleLayerId);
}

/** Taps the point of a style layer that is nearest to the middle of the screen. */
export async function tapCentralPoint(page: Page, styleLayerId: string) {
  await expect.poll(() => listDrawnPoints(page, styleLayerId)).not.toHaveLength(0);
  await waitForMapIdle(page);
  const { width, height } = page.viewportSize()!;
  const [point] = (await listDrawnPoints(page, styleLayerId))
    .map(({ x, y }) => ({ x, y, distance: Math.hypot(x - width / 2, y - height / 2) }))
    .sort((first, second) => first.distance - second.distance);
  await page.mouse.click(point!.x, point!.y);
}
