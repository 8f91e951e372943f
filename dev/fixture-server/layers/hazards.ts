/** Storms, volcanoes, floods and wildfires in the formats of GDACS and NASA EONET. */
import { subHours } from 'date-fns';

import { parsePositions, type Position } from './formats';

type Hazard = [
  type: keyof typeof DESCRIPTIONS,
  alertLevel: 'Green' | 'Orange' | 'Red',
  name: string,
  country: string,
  position: Position,
  severity?: number,
  population?: number,
];

const DESCRIPTIONS = {
  TC: 'A tropical cyclone is active.',
  VO: 'The volcano is emitting ash, and an aviation advisory is in force.',
  FL: 'Days of heavy rain have flooded river valleys and displaced residents.',
  WF: 'A forest fire is burning.',
};
const SEVERITY_UNITS = { TC: 'km/h', VO: '', FL: '', WF: 'ha' };

const HAZARDS: Hazard[] = [
  ['TC', 'Red', 'MALAYA-27', 'Philippines', [125.6, 15.2], 213, 4_200_000],
  ['TC', 'Orange', 'DORIA-27', 'Madagascar', [51.8, -17.6], 157, 610_000],
  ['VO', 'Orange', 'Etna', 'Italy', [15, 37.75]],
  ['VO', 'Orange', 'Semeru', 'Indonesia', [112.92, -8.11]],
  ['VO', 'Green', 'Fuego', 'Guatemala', [-90.88, 14.47]],
  ['FL', 'Orange', '', 'Bosnia and Herzegovina', [17.9, 44.4]],
  ['FL', 'Orange', '', 'Algeria', [3.9, 36.4]],
  ['FL', 'Green', '', 'Georgia', [42.2, 42.2]],
  ['FL', 'Red', '', 'Bangladesh', [91.4, 24.7]],
  ['FL', 'Orange', '', 'Mozambique', [34.5, -19.6]],
  ['FL', 'Green', '', 'Brazil', [-51.9, -29.6]],
  ['WF', 'Orange', '', 'Türkiye', [31.5, 37], 11_400, 8_200],
  ['WF', 'Green', '', 'Italy', [15.9, 41.2], 1_900, 640],
  ['WF', 'Green', '', 'Portugal', [-7.9, 40.2], 5_300, 1_150],
  ['WF', 'Red', '', 'Australia', [147.4, -37.2], 96_000, 12_500],
  ['WF', 'Orange', '', 'Chile', [-72.4, -37.3], 21_000, 19_000],
];

const STORM_TRACKS: [title: string, latestKnots: number, positions: string][] = [
  ['Typhoon Malaya', 115, '141 9.5, 138 10.4, 135.2 11.6, 132.4 12.4, 129 13.9, 125.6 15.2'],
  ['Cyclone Doria', 85, '66 -11.5, 63 -12.4, 60 -13.9, 57.2 -15.6, 54.4 -16.9, 51.8 -17.6'],
  ['Subtropical Storm Ione', 45, '13.4 34.2, 15.2 33.7, 17.1 33.8, 18.8 34.4, 20 35.3'],
];

const ERUPTIONS: [title: string, position: Position][] = [
  ['Etna Volcano, Italy', [15, 37.75]],
  ['Kilauea Volcano, United States', [-155.29, 19.42]],
  ['Sheveluch Volcano, Russia', [161.36, 56.65]],
  ['Sabancaya Volcano, Peru', [-71.86, -15.79]],
];

export function buildGdacsFeed(now: number): string {
  return `\uFEFF<?xml version="1.0" encoding="utf-8"?>
<rss version="2.0" xmlns:gdacs="http://www.gdacs.org" xmlns:georss="http://www.georss.org/georss">
<channel>${HAZARDS.map((hazard, index) => buildGdacsItem(hazard, index, now)).join('')}</channel>
</rss>`;
}

function buildGdacsItem(hazard: Hazard, index: number, now: number): string {
  const [type, alertLevel, name, country, position, severity = 0, population = 0] = hazard;
  return `<item>
  <guid isPermaLink="false">${type}${9000 + index}</guid>
  <description>${DESCRIPTIONS[type]}</description>
  <georss:point>${position[1]} ${position[0]}</georss:point>
  <gdacs:eventtype>${type}</gdacs:eventtype>
  <gdacs:eventname>${name}</gdacs:eventname>
  <gdacs:alertlevel>${alertLevel}</gdacs:alertlevel>
  <gdacs:iscurrent>true</gdacs:iscurrent>
  <gdacs:fromdate>${subHours(now, 30 + index * 5).toUTCString()}</gdacs:fromdate>
  <gdacs:datemodified>${subHours(now, 1 + (index % 5)).toUTCString()}</gdacs:datemodified>
  <gdacs:severity unit="${SEVERITY_UNITS[type]}" value="${severity}" />
  <gdacs:population value="${population}" />
  <gdacs:country>${country}</gdacs:country>
</item>`;
}

export function buildEonetEvents(category: string, now: number): object {
  const events = category === 'volcanoes' ? buildEruptions(now) : buildStormTracks(now);
  return {
    events: events.map((event, index) => ({
      id: `EONET_${category}_${index}`,
      closed: null,
      categories: [{ id: category }],
      ...event,
    })),
  };
}

function buildStormTracks(now: number): object[] {
  return STORM_TRACKS.map(([title, latestKnots, positions]) => ({
    title,
    geometry: parsePositions(positions).map((coordinates, index, track) => {
      const laterObservationCount = track.length - 1 - index;
      return {
        type: 'Point',
        coordinates,
        date: subHours(now, 2 + laterObservationCount * 12),
        magnitudeValue: Math.max(30, latestKnots - laterObservationCount * 15),
        magnitudeUnit: 'kts',
      };
    }),
  }));
}

function buildEruptions(now: number): object[] {
  return ERUPTIONS.map(([title, coordinates], index) => ({
    title,
    geometry: [{ type: 'Point', coordinates, date: subHours(now, 60 + index * 200) }],
  }));
}
