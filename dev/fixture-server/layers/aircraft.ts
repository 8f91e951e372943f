/** Military aircraft in the format of adsb.lol. Each flies a wide circle from its start. */
import type { Position } from './formats';

type Flight = [
  callsign: string,
  type: string,
  start: Position,
  altitudeFt: number | 'ground' | undefined,
  headingDeg: number,
  speedKt: number,
];

export const HIGH_ALTITUDE_AIRCRAFT = {
  callsign: 'RCH350',
  longitude: 32.5,
  latitude: 43.4,
  altitudeFt: 35_000,
};

const { callsign, longitude, latitude, altitudeFt } = HIGH_ALTITUDE_AIRCRAFT;

const FLIGHTS: Flight[] = [
  [callsign, 'C17', [longitude, latitude], altitudeFt, 100, 450],
  ['NATO04', 'E3TF', [21.8, 51.2], 31_000, 60, 360],
  ['IAM4671', 'C27J', [17.6, 36.4], 18_500, 130, 260],
  ['DUSTY21', 'H60', [46.8, 29.2], 2_400, 310, 125],
  ['RRR7215', 'R135', [19.2, 56.4], 33_000, 35, 410],
  ['GAF614', 'A400', [9.6, 50.6], 24_000, 95, 370],
  ['CTM1042', 'A332', [5.2, 41.6], 37_000, 115, 470],
  ['TUAF301', 'E737', [35.6, 39.2], 28_000, 80, 380],
  ['TRIDENT7', 'P8', [31.2, 33.6], 8_500, 20, 290],
  ['RCH118', 'C5M', [7.6, 49.44], 'ground', 264, 0],
  ['QID71', 'K35R', [2.8, 54.8], 26_000, 10, 400],
  ['AME3512', 'C295', [-3.2, 38.6], 14_000, 200, 230],
  ['PLF038', 'C130', [17.2, 53.4], undefined, 150, 270],
  ['SHELL52', 'K35R', [52.4, 26.2], 27_000, 120, 410],
  ['VIKING3', 'P8', [9.5, 67.5], 21_000, 30, 380],
  ['RCH742', 'C17', [-32, 52], 34_000, 85, 480],
  ['SPAR19', 'B762', [-78.5, 37.6], 29_000, 240, 430],
  ['TOPCAT4', 'K35R', [-98.2, 36.9], 23_000, 280, 390],
  ['SWIFT31', 'V22', [-117.6, 32.9], 4_500, 320, 220],
  ['HUSKY12', 'H47', [-122.2, 46.8], 3_100, 170, 120],
  ['FAB2853', 'C130', [-47, -17], 22_000, 150, 280],
  ['JF401', 'P1', [127, 28], 12_000, 225, 310],
  ['ASY331', 'C30J', [132, -14], 25_000, 340, 320],
  ['IFC17', 'IL76', [77.4, 30.6], 30_500, 10, 400],
  ['RCH905', 'C17', [179.2, 24], 36_000, 90, 460],
];

const TURN_RADIUS_DEGREES = 1.2;
const NAUTICAL_MILES_PER_DEGREE = 60;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function buildAircraftResponse(now: number, flightHours: number): object {
  const ac = FLIGHTS.map((flight, index) => buildAircraft(flight, index, flightHours));
  return { ac, msg: 'No error', now, total: ac.length };
}

function buildAircraft(flight: Flight, index: number, flightHours: number): object {
  const [flightCallsign, type, start, altitude, headingDeg, speedKt] = flight;
  const startHeading = headingDeg * RADIANS_PER_DEGREE;
  const distanceDegrees = (speedKt * flightHours) / NAUTICAL_MILES_PER_DEGREE;
  const heading = startHeading + distanceDegrees / TURN_RADIUS_DEGREES;
  const eastOffset = TURN_RADIUS_DEGREES * (Math.cos(startHeading) - Math.cos(heading));
  return {
    hex: (0xae1000 + index).toString(16),
    flight: flightCallsign.padEnd(8),
    r: `${10 + index}-${4100 + index * 37}`,
    t: type,
    alt_baro: altitude,
    gs: speedKt,
    track: (heading / RADIANS_PER_DEGREE) % 360,
    lat: start[1] + TURN_RADIUS_DEGREES * (Math.sin(heading) - Math.sin(startHeading)),
    lon: wrapLongitude(start[0] + eastOffset / Math.cos(start[1] * RADIANS_PER_DEGREE)),
    seen_pos: 0.5,
  };
}

function wrapLongitude(degrees: number): number {
  return ((degrees + 540) % 360) - 180;
}
