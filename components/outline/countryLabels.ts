import { polygonArea, polygonCentroid, polygonContains } from 'd3-polygon';

import type { CountryRing } from './locatorGeometry';
import type { Point } from './projectGeometry';

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface CountryLabel {
  name: string;
  box: Box;
}

interface VisibleCountry {
  countryCode: string;
  polygons: Point[][];
  area: number;
  /** The centroid of the largest polygon. */
  center: Point;
}

interface LabelConstraints {
  /** The area in which labels may lie. */
  bounds: Box;
  pinBox: Box;
  formatCountry: (countryCode: string) => string;
}

const MAX_LABEL_COUNT = 3;
const LABEL_HEIGHT = 16;

/** An upper estimate for a spaced capital, since text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 8.5;

/** A country with less visible area than this multiple of its label's is not searched. */
const MIN_AREA_RATIO = 2;

const CANDIDATE_SPACING = 10;
const MAX_CANDIDATE_COUNT = 60;

/** Names the largest countries in view, where the name fits inside the country and clears the pin. */
export function layOutCountryLabels(
  rings: CountryRing[],
  { bounds, pinBox, formatCountry }: LabelConstraints,
): CountryLabel[] {
  const labels: CountryLabel[] = [];
  for (const { countryCode, polygons, area, center } of groupByCountry(rings)) {
    if (labels.length === MAX_LABEL_COUNT) break;
    const name = formatCountry(countryCode);
    const width = name.length * CHARACTER_WIDTH;
    if (area < MIN_AREA_RATIO * width * LABEL_HEIGHT) continue;
    const box = listCandidateBoxes(width, bounds, center).find(
      (candidate) => !hasOverlap(candidate, pinBox) && isInsidePolygons(candidate, polygons),
    );
    if (box) labels.push({ name, box });
  }
  return labels;
}

/** Returns the largest country first. */
function groupByCountry(rings: CountryRing[]): VisibleCountry[] {
  const countries = new Map<string, VisibleCountry>();
  const measuredRings = rings.map((ring) => ({
    ...ring,
    area: Math.abs(polygonArea(ring.points)),
  }));
  for (const { countryCode, points, area } of measuredRings.sort(compareByDescendingArea)) {
    if (!countryCode) continue;
    const country = countries.get(countryCode);
    countries.set(countryCode, {
      countryCode,
      polygons: [...(country?.polygons ?? []), points],
      area: (country?.area ?? 0) + area,
      center: country?.center ?? polygonCentroid(points),
    });
  }
  return [...countries.values()].sort(compareByDescendingArea);
}

function compareByDescendingArea(first: { area: number }, second: { area: number }): number {
  return second.area - first.area;
}

/** Lists the grid positions inside `bounds`, nearest to the target first. */
function listCandidateBoxes(width: number, bounds: Box, [targetX, targetY]: Point): Box[] {
  const maxLeft = bounds.left + bounds.width - width;
  const maxTop = bounds.top + bounds.height - LABEL_HEIGHT;
  const candidates = [];
  for (let top = bounds.top; top <= maxTop; top += CANDIDATE_SPACING) {
    for (let left = bounds.left; left <= maxLeft; left += CANDIDATE_SPACING) {
      const distance = Math.hypot(left + width / 2 - targetX, top + LABEL_HEIGHT / 2 - targetY);
      candidates.push({ distance, box: { left, top, width, height: LABEL_HEIGHT } });
    }
  }
  return candidates
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ box }) => box);
}

function hasOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

function isInsidePolygons({ left, top, width, height }: Box, polygons: Point[][]): boolean {
  const isInside = (point: Point): boolean =>
    polygons.some((polygon) => polygonContains(polygon, point));
  return [left, left + width / 2, left + width].every(
    (x) => isInside([x, top]) && isInside([x, top + height]),
  );
}
