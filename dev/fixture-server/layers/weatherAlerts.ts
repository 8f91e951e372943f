/** Alerts and zones in the format of the National Weather Service. */
import { addHours, subMinutes } from 'date-fns';

import { buildFeature, buildFeatureCollection, parsePositions } from './formats';

const ZONE_OUTLINES: Record<string, string> = {
  'fire/CAZ900': '-119.4 34.9, -118.2 34.9, -117.7 34.4, -118.4 34.2, -119.3 34.4, -119.4 34.9',
  'forecast/NDZ900': '-101 48.6, -97.3 48.6, -96.9 46.6, -100.6 46.4, -101 48.6',
  'forecast/MNZ900': '-97.3 48.6, -94.6 48.4, -94.4 46.8, -96.9 46.6, -97.3 48.6',
};

const ALERTS = [
  {
    event: 'Tornado Warning',
    severity: 'Extreme',
    areaDesc: 'Cleveland, OK; McClain, OK',
    senderName: 'NWS Norman OK',
    description: 'A severe thunderstorm capable of producing a tornado is moving northeast.',
    instruction: 'Move to an interior room on the lowest floor of a sturdy building.',
    outline: '-97.8 35, -97.3 35.4, -97 35.2, -97.5 34.8, -97.8 35',
  },
  {
    event: 'Flash Flood Warning',
    severity: 'Severe',
    areaDesc: 'Harris, TX; Fort Bend, TX',
    senderName: 'NWS Houston TX',
    description: 'Between 3 and 5 inches of rain have fallen, and flash flooding is under way.',
    instruction: 'Do not drive on flooded roads.',
    outline: '-96 30.1, -95 30.2, -94.9 29.5, -95.9 29.3, -96 30.1',
  },
  {
    event: 'Red Flag Warning',
    severity: 'Severe',
    areaDesc: 'Ventura County Mountains',
    senderName: 'NWS Los Angeles CA',
    description: 'Gusts of up to 60 mph and very low humidity will let any fire spread rapidly.',
    instruction: 'Avoid anything that can cause a spark, and be ready to evacuate.',
    zoneIds: ['fire/CAZ900'],
  },
  {
    event: 'Blizzard Warning',
    severity: 'Severe',
    areaDesc: 'Red River Valley; Northwest Minnesota',
    senderName: 'NWS Grand Forks ND',
    description: 'Heavy snow and gusts of up to 55 mph will cause whiteout conditions.',
    instruction: 'Travel only in an emergency.',
    zoneIds: ['forecast/NDZ900', 'forecast/MNZ900'],
  },
];

export function buildActiveAlerts(zonesUrl: string, now: number): object {
  return buildFeatureCollection(
    ALERTS.map(({ outline, zoneIds = [], ...alert }, index) => ({
      type: 'Feature',
      geometry: outline ? { type: 'Polygon', coordinates: [parsePositions(outline)] } : null,
      properties: {
        ...alert,
        id: `urn:oid:2.49.0.1.840.0.fixture.${index}`,
        status: 'Actual',
        messageType: 'Alert',
        affectedZones: zoneIds.map((zoneId) => `${zonesUrl}/${zoneId}`),
        sent: subMinutes(now, 12 + index * 50),
        ends: addHours(now, 7 + index * 4),
      },
    })),
  );
}

export function buildZone(zonesUrl: string, zoneId: string): object | undefined {
  const outline = ZONE_OUTLINES[zoneId];
  if (!outline) return undefined;
  return { ...buildFeature('Polygon', [parsePositions(outline)], {}), id: `${zonesUrl}/${zoneId}` };
}
