import type { Aircraft, FeatureDetail } from '@/adapters/api/generated/types.gen';
import type messages from '@/lib/i18n/locales/en/map.json';

type Missing = null | undefined;

/** One labelled value of a detail sheet. A field without a value is not shown. */
export type DetailField = { label: keyof typeof messages.fields } & (
  | { quantity: number | Missing; unit?: keyof typeof messages.units }
  | { text: string | Missing }
  | { countries: string[] }
  | { time: string | Missing }
  | { term: keyof typeof messages.terms | Missing }
);

export function listAircraftFields({ altitudeFt, headingDeg, details }: Aircraft): DetailField[] {
  return [
    { label: 'altitude', quantity: altitudeFt, unit: 'feet' },
    { label: 'heading', quantity: headingDeg, unit: 'degrees' },
    { label: 'speed', quantity: details?.speedKt, unit: 'knots' },
    { label: 'type', text: details?.typeName ?? details?.type },
    { label: 'registration', text: details?.registration },
  ];
}

/** Returns the fields in order of importance. */
export function listFeatureFields(details: NonNullable<FeatureDetail['details']>): DetailField[] {
  switch (details.kind) {
    case 'conflict_zone':
      return [
        { label: 'events', quantity: details.eventCount },
        { label: 'deaths', quantity: details.deathCount },
        { label: 'civilianDeaths', quantity: details.civilianDeathCount },
        { label: 'parties', text: details.parties.join('\n') },
      ];
    case 'earthquake':
      return [
        { label: 'magnitude', quantity: details.magnitude },
        { label: 'depth', quantity: details.depthKm, unit: 'kilometers' },
        { label: 'feltReports', quantity: details.feltReportCount },
        { label: 'alertLevel', term: details.alertLevel },
      ];
    case 'wildfire':
      return [
        { label: 'area', quantity: details.areaHectares, unit: 'hectares' },
        { label: 'contained', quantity: details.containedPercent, unit: 'percent' },
        { label: 'personnel', quantity: details.personnelCount },
        { label: 'peopleAffected', quantity: details.affectedPopulation },
      ];
    case 'hotspot':
      return [
        { label: 'storiesToday', quantity: details.storyCount },
        { label: 'usualPerDay', quantity: details.baselineStoryCount },
        { label: 'sources', quantity: details.sourceCount },
      ];
    case 'storm':
      return [
        { label: 'wind', quantity: details.windSpeedKmh, unit: 'kilometersPerHour' },
        { label: 'peakWind', quantity: details.peakWindSpeedKmh, unit: 'kilometersPerHour' },
        { label: 'peopleAffected', quantity: details.affectedPopulation },
        { label: 'alertLevel', term: details.alertLevel },
        buildCountryField(...(details.countries ?? [])),
      ];
    case 'volcano':
    case 'flood':
      return [
        { label: 'alertLevel', term: details.alertLevel },
        buildCountryField(...details.countries),
      ];
    case 'weather_alert':
      return [
        { label: 'until', time: details.endsAt },
        { label: 'issuer', text: details.issuer },
        { label: 'areas', text: details.areas.join('; ') },
      ];
    case 'military_base':
      return [
        { label: 'type', term: details.baseType },
        buildCountryField(details.country),
        { label: 'operator', text: details.operator },
      ];
    case 'nuclear_site':
      return [
        { label: 'capacity', quantity: details.capacityMw, unit: 'megawatts' },
        { label: 'status', term: details.status },
        buildCountryField(details.country),
        { label: 'operator', text: details.operator },
      ];
    case 'cable':
      return [
        { label: 'mappedLength', quantity: details.lengthKm, unit: 'kilometers' },
        { label: 'operator', text: details.operator },
      ];
    case 'pipeline':
      return [
        { label: 'mappedLength', quantity: details.lengthKm, unit: 'kilometers' },
        { label: 'barrelsPerDay', quantity: details.capacityBarrelsPerDay },
        { label: 'carries', term: details.fuel },
        { label: 'status', term: details.status },
        { label: 'operator', text: details.operator },
      ];
    case 'chokepoint':
      return [
        { label: 'narrowestWidth', quantity: details.narrowestWidthKm, unit: 'kilometers' },
        { label: 'verifiedStories', quantity: details.storyCount },
        { label: 'connects', text: details.connectedWaters.join(' – ') },
      ];
    case 'cyber_threat':
      return [
        { label: 'maliciousNetworks', quantity: details.maliciousNetworkCount },
        { label: 'botnetServers', quantity: details.botnetServerCount },
        { label: 'malware', text: details.malwareFamilies?.join(', ') },
      ];
  }
}

function buildCountryField(...names: (string | Missing)[]): DetailField {
  const countries = names.filter((name) => typeof name === 'string');
  return { label: countries.length > 1 ? 'countries' : 'country', countries };
}
