import type { Page } from '@playwright/test';
import type { Point } from 'geojson';
import type { Map as MapLibre } from 'maplibre-gl';

import { buildCollection } from '@/domain/map/geometry';
import type { Camera } from '@/domain/map/mapView';

import { expect } from './test';

type MapName = 'tripointMap' | 'tripointMiniMap';

/** Set by the preview's map. These functions read its canvas, which has no DOM. */
declare const window: Partial<Record<MapName, MapLibre>>;

/** Serves an empty base map, whose parsing and drawing would otherwise take most of a test's time. */
export async function omitBasemap(page: Page) {
  await page.route('**/basemap/*.json', (route) => route.fulfill({ json: buildCollection([]) }));
}

/** Resolves once the map has its sources, has stopped moving and has drawn its last frame. */
export async function waitForMapIdle(page: Page, mapName: MapName = 'tripointMap') {
  await page.waitForFunction((name) => window[name]?.getLayer('land') !== undefined, mapName);
  await page.evaluate(async (name) => {
    const map = window[name]!;
    map.triggerRepaint();
    await map.once('idle');
  }, mapName);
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
