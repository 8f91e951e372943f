import { subMinutes } from 'date-fns/subMinutes';
import { randomUUID } from 'node:crypto';

import type {
  DispatchClipDetail,
  IncidentDetail,
  ScenePhotoDetail,
  TimelineEntry,
} from '@/adapters/api/generated';

export const INCIDENT_ID = '7f1d5b3c-2a64-4c1e-9b0a-3d8e6f2c9a15';

export function buildTimelineEntry(overrides: Partial<TimelineEntry> = {}): TimelineEntry {
  return {
    id: 1,
    kind: 'dispatched',
    occurredAt: subMinutes(Date.now(), 29).toISOString(),
    title: 'Fire in a building',
    severity: 'high',
    units: [],
    unitCount: 0,
    ...overrides,
  };
}

export function buildClip(overrides: Partial<DispatchClipDetail> = {}): DispatchClipDetail {
  return {
    id: randomUUID(),
    incidentId: INCIDENT_ID,
    label: 'Fire dispatch',
    audioUrl: '/media/audio?signature=first',
    durationS: 24,
    durationMs: 24_000,
    recordedAt: subMinutes(Date.now(), 24).toISOString(),
    transcript: 'Engine 10 on scene. Smoke showing.',
    lines: [
      { startS: 0, text: 'Engine 10 on scene.' },
      { startS: 7, text: 'Smoke showing.' },
    ],
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<ScenePhotoDetail> = {}): ScenePhotoDetail {
  return {
    id: randomUUID(),
    incidentId: INCIDENT_ID,
    url: '/media/photo?signature=first',
    thumbnailUrl: '/media/thumbnail?signature=first',
    takenAt: subMinutes(Date.now(), 20).toISOString(),
    width: 1200,
    height: 800,
    caption: 'The north side',
    credit: null,
    cameraName: null,
    ...overrides,
  };
}

export function buildIncident(overrides: Partial<IncidentDetail> = {}): IncidentDetail {
  const { units = ['Engine 10', 'Ladder 1'], clips = [], photos = [] } = overrides;
  const now = new Date().toISOString();
  return {
    id: INCIDENT_ID,
    sourceId: 'seattle-fire',
    externalId: 'F1',
    type: 'fire',
    title: 'Fire in a building',
    severity: 'high',
    status: 'active',
    address: '1200 block of Harbor Ave',
    locality: 'Seattle, WA',
    lat: 47.591,
    lon: -122.383,
    startedAt: subMinutes(now, 29).toISOString(),
    updatedAt: now,
    closedAt: null,
    confirmedAt: now,
    units,
    unitCount: units.length,
    report: 'Crews are at a fire on Harbor Ave.',
    reportOrigin: 'model',
    reportWrittenAt: now,
    timeline: [buildTimelineEntry()],
    credit: { name: 'Seattle Fire Department', url: 'https://example.com', license: 'Public' },
    clips,
    clipCount: clips.length,
    photos,
    photoCount: photos.length,
    ...overrides,
  };
}
