/** Invented calls, in each source's own vocabulary. Minute 0 is when the scenario starts. */

export type SourceId = 'seattle-fire' | 'austin-fire' | 'austin-traffic' | 'chp';

export interface ScenarioCall {
  minute: number;
  type: string;
  address: string;
  latitude: number;
  longitude: number;
  /** When units are assigned, and their space-separated codes. */
  assignments?: [minute: number, units: string][];
  arrivalMinute?: number;
  closeMinute?: number;
  /** The Highway Patrol office. */
  area?: string;
}

type Row = [
  minute: number,
  type: string,
  address: string,
  latitude: number,
  longitude: number,
  details?: Partial<ScenarioCall>,
];

function buildCalls(rows: Row[]): ScenarioCall[] {
  return rows.map(([minute, type, address, latitude, longitude, details]) => ({
    minute,
    type,
    address,
    latitude,
    longitude,
    ...details,
  }));
}

// prettier-ignore
export const SCENARIO: Record<SourceId, ScenarioCall[]> = {
  'seattle-fire': buildCalls([
    [-29, 'Fire in Building', '1246 Harbor Ave Sw', 47.5912, -122.3831, { assignments: [[-29, 'E10 E2 L1 M1'], [-22, 'E5 L4 B2'], [1, 'E36 AIR9 SAFT2']] }],
    [-18, 'HazMat Spill', '4130 Airport Way S', 47.5668, -122.3213, { assignments: [[-18, 'E13 L3 HAZ1 B5'], [3, 'M28']] }],
    [-11, 'Water Rescue Response', '2101 N Northlake Way', 47.6456, -122.3344, { assignments: [[-11, 'E9 R1 FB2 M18 B4']] }],
    [-6, 'MVI Freeway', 'NB I5 AT MERCER', 47.6246, -122.3287, { assignments: [[-6, 'E25 A25'], [2, 'L10']] }],
    [-48, 'Car Fire', 'Rainier Ave S / S Alaska St', 47.5607, -122.2867, { assignments: [[-48, 'E28']], closeMinute: -25 }],
    [-14, 'Aid Response', '2nd Ave / Bell St', 47.6138, -122.3456, { assignments: [[-14, 'A2']] }],
    [8, 'Natural Gas Leak', '5418 Leary Ave Nw', 47.6679, -122.3833, { assignments: [[8, 'E18 L8']] }],
  ]),
  'austin-fire': buildCalls([
    [-21, 'BOXL- Structure Fire', 'S Lamar Blvd / Barton Springs Rd', 30.2612, -97.7581],
    [-9, 'ALERT2H - Aircraft Emergency', '3600 Presidential Blvd', 30.2026, -97.6679],
    [-37, 'BRUSH - Brush Fire', '8900-9100 Spicewood Springs Rd', 30.4281, -97.7861],
    [-52, 'WDOWN - Wire Down', '4812 Manor Rd', 30.2961, -97.6954, { closeMinute: -12 }],
    [-4, 'ALARM - Fire Alarm', '210 W 6th St', 30.2688, -97.7451],
    [14, 'WRESQT - Water Rescue', '2100 S Lakeshore Blvd', 30.2452, -97.7229],
  ]),
  'austin-traffic': buildCalls([
    [-13, 'Crash Urgent', 'BURNET RD / W ANDERSON LN', 30.3561, -97.7311],
    [-26, 'COLLISION WITH INJURY', '6400 S IH 35 SVRD NB', 30.1931, -97.7692],
    [-7, 'Stalled Vehicle', '1100 N MOPAC EXPY', 30.2832, -97.7668],
  ]),
  chp: buildCalls([
    [-24, '1179-Trfc Collision-1141 Enrt', 'I110 S / W Slauson Ave', 33.9891, -118.2805, { area: 'Central LA', assignments: [[-23, '1 2'], [2, '3']], arrivalMinute: -17 }],
    [-16, 'CFIRE-Car Fire', 'I880 N / Hegenberger Rd', 37.7415, -122.1961, { area: 'Oakland', assignments: [[-15, '1']], arrivalMinute: -8 }],
    [-41, 'FIRE-Report of Fire', 'Sr299 / Rock Creek Rd', 40.6121, -122.4998, { area: 'Redding', assignments: [[-39, '1 2']], arrivalMinute: -27 }],
    [-8, '1183-Trfc Collision-Unkn Inj', 'Us50 E / Howe Ave', 38.5531, -121.4087, { area: 'East Sac', assignments: [[-6, '1']] }],
    [-33, 'HAZMAT-Hazardous Materials Inc', 'Sr99 N / E Jensen Ave', 36.7068, -119.7726, { area: 'Fresno', assignments: [[-32, '1 2 3']], arrivalMinute: -22 }],
    [-3, '1182-Trfc Collision-No Inj', 'I805 S / Balboa Ave Ofr', 32.8212, -117.1631, { area: 'San Diego' }],
    [-12, '1125-Traffic Hazard', 'I10 W / Sierra Ave', 34.0671, -117.4351, { area: 'San Bernardino' }],
    [5, '1182-Trfc Collision-No Inj', 'Us101 N / Tully Rd', 37.3187, -121.8314, { area: 'San Jose', closeMinute: 40 }],
  ]),
};
