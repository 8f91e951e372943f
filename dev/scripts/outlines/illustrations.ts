/** These views never change, so they are projected here and the phone only draws the paths. */
import { geoAzimuthalEqualArea, geoContains, geoGraticule, geoOrthographic, geoPath } from 'd3-geo';
import type { MultiPolygon } from 'geojson';

import countryCodesByRegion from '@/server/src/tripoint/geography/data/regions.json';

import { type Atlas, type CountryPart, mergeParts } from './atlas';

type RegionId = keyof typeof countryCodesByRegion;

interface RegionFrame {
  longitude: number;
  latitude: number;
  /** The width of the thumbnail, in degrees of arc. */
  span: number;
}

const THUMBNAIL_SIZE = 240;

const REGION_FRAMES: Record<RegionId, RegionFrame> = {
  north_america: { longitude: -98, latitude: 50, span: 74 },
  central_america_caribbean: { longitude: -77, latitude: 16, span: 33 },
  south_america: { longitude: -60, latitude: -21, span: 72 },
  europe: { longitude: 14, latitude: 53, span: 40 },
  russia_caucasus: { longitude: 92, latitude: 64, span: 76 },
  middle_east: { longitude: 45, latitude: 28, span: 38 },
  north_africa: { longitude: 10, latitude: 26, span: 54 },
  west_central_africa: { longitude: 7, latitude: 6, span: 54 },
  east_africa: { longitude: 38, latitude: -4, span: 48 },
  southern_africa: { longitude: 26, latitude: -20, span: 40 },
  central_asia: { longitude: 66, latitude: 44, span: 34 },
  south_asia: { longitude: 78, latitude: 22, span: 38 },
  east_asia: { longitude: 110, latitude: 38, span: 60 },
  southeast_asia: { longitude: 117, latitude: 7, span: 52 },
  oceania: { longitude: 147, latitude: -27, span: 66 },
};

const GLOBE_SIZE = 1000;

/** The source counts only illustrate what a news pin looks like. */
const GLOBE_PINS: { position: [number, number]; sourceCount: number }[] = [
  { position: [2.4, 48.9], sourceCount: 5 },
  { position: [30.7, 46.5], sourceCount: 12 },
  { position: [50.6, 26.2], sourceCount: 7 },
  { position: [6, 19], sourceCount: 3 },
];

const DOT_GRID = { west: -168, north: 78, spacing: 4, width: 88, height: 34 };

export function buildRegionThumbnails(atlas: Atlas): object {
  const entries = Object.entries(REGION_FRAMES).map(([regionId, frame]) => {
    const countryCodes: (string | null)[] = countryCodesByRegion[regionId as RegionId];
    const isInRegion = (part: CountryPart): boolean => countryCodes.includes(part.countryCode);
    const paths = {
      regionPath: buildThumbnailPath(mergeParts(atlas, isInRegion), frame),
      surroundingPath: buildThumbnailPath(
        mergeParts(atlas, (part) => !isInRegion(part)),
        frame,
      ),
    };
    return [regionId, paths];
  });
  return { size: THUMBNAIL_SIZE, regions: Object.fromEntries(entries) };
}

function buildThumbnailPath(land: MultiPolygon, frame: RegionFrame): string {
  const projection = geoAzimuthalEqualArea()
    .rotate([-frame.longitude, -frame.latitude])
    .scale(THUMBNAIL_SIZE / ((frame.span * Math.PI) / 180))
    .translate([THUMBNAIL_SIZE / 2, THUMBNAIL_SIZE / 2])
    .clipAngle(frame.span)
    .clipExtent([
      [0, 0],
      [THUMBNAIL_SIZE, THUMBNAIL_SIZE],
    ]);
  return geoPath(projection).digits(0)(land) ?? '';
}

export function buildGlobe(atlas: Atlas): object {
  const projection = geoOrthographic()
    .rotate([-28, -24])
    .fitSize([GLOBE_SIZE, GLOBE_SIZE], { type: 'Sphere' });
  return {
    size: GLOBE_SIZE,
    landPath: geoPath(projection).digits(0)(mergeParts(atlas)),
    graticulePath: geoPath(projection).digits(1)(geoGraticule().precision(5)()),
    pins: GLOBE_PINS.map(({ position, sourceCount }) => {
      const [x, y] = projection(position)!.map(Math.round);
      return { x, y, sourceCount };
    }),
  };
}

/** Each dot is a very short segment, which a round line cap turns into a circle. */
export function buildDottedWorld(atlas: Atlas): object {
  const { west, north, spacing, width, height } = DOT_GRID;
  const land = mergeParts(atlas);
  const segments = [];
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      if (geoContains(land, [west + column * spacing, north - row * spacing])) {
        segments.push(`M${column + 1},${row + 1}h.01`);
      }
    }
  }
  return { viewBox: `0 0 ${width + 1} ${height + 1}`, path: segments.join('') };
}
