import { polygonArea, polygonCentroid, polygonContains } from 'd3-polygon';

import type { CountryRing, Point } from './locatorGeometry';

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface CountryLabel {
  name: string;
  box: Box;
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

const CANDIDATE_SPACING = 10;

/** Names the largest countries in view, where the name fits inside the country and clears the pin. */
export function layOutCountryLabels(
  rings: CountryRing[],
  { bounds, pinBox, formatCountry }: LabelConstraints,
): CountryLabel[] {
  const labels: CountryLabel[] = [];
  const sortedRings = [...rings].sort((first, second) => getArea(second) - getArea(first));
  for (const ring of sortedRings) {
    if (labels.length === MAX_LABEL_COUNT) break;
    const name = ring.countryCode && formatCountry(ring.countryCode);
    if (!name || labels.some((label) => label.name === name)) continue;
    const width = name.length * CHARACTER_WIDTH;
    if (getArea(ring) < width * LABEL_HEIGHT) continue;
    const box = listCandidateBoxes(width, bounds, polygonCentroid(ring.points)).find(
      (candidate) => !hasOverlap(candidate, pinBox) && isInsideRing(candidate, ring),
    );
    if (box) labels.push({ name, box });
  }
  return labels;
}

function getArea(ring: CountryRing): number {
  return Math.abs(polygonArea(ring.points));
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
  return candidates.sort((first, second) => first.distance - second.distance).map(({ box }) => box);
}

function hasOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

function isInsideRing({ left, top, width, height }: Box, { points }: CountryRing): boolean {
  return [left, left + width / 2, left + width].every(
    (x) => polygonContains(points, [x, top]) && polygonContains(points, [x, top + height]),
  );
}
