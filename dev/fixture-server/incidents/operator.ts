/** Acts as the operator and their radio receiver, through the API's real upload routes. */
import { addMinutes } from 'date-fns/addMinutes';
import { getUnixTime } from 'date-fns/getUnixTime';

import type { IncidentList, IncidentSummary } from '@/adapters/api/generated/types.gen';

import { OPERATOR_KEY } from '../environment';
import { type ClipFile, formatTranscript, readMediaFile } from './mediaFiles';

interface Upload {
  path: string;
  fields: Record<string, string | Blob>;
}

type UploadBuilder = (incident: IncidentSummary) => Upload;

/** Each minute counts from the start of the incident. */
const UPLOADS_BY_ADDRESS: Record<string, UploadBuilder[]> = {
  '1200 block of Harbor Ave SW': [
    defineRadioCall(5, 'warehouse-dispatch.mp3', 'Fire dispatch 1'),
    defineClip(19, 'warehouse-fireground.mp3', 'Fireground 3'),
    definePhoto(9, 'warehouse-front.jpg', 'Fire on the second floor, seen from Harbor Avenue'),
    definePhoto(14, 'warehouse-ladder.jpg', 'A ladder crew works above the roof'),
    definePhoto(21, 'warehouse-crew.jpg', 'A hose team on the north side'),
    definePhoto(26, 'warehouse-closure.jpg', 'The road closure'),
  ],
  '4100 block of Airport Way S': [defineRadioCall(7, 'hazmat-dispatch.mp3', 'Fire dispatch 1')],
  'S Lamar Blvd & Barton Springs Rd': [defineRadioCall(6, 'apartment-dispatch.mp3', 'Fire south')],
  'I-110 S & W Slauson Ave': [defineClip(8, 'freeway-dispatch.mp3', 'Patrol dispatch')],
};

function defineRadioCall(minute: number, fileName: ClipFile, label: string): UploadBuilder {
  return (incident) => ({
    path: '/api/call-upload',
    fields: {
      key: OPERATOR_KEY,
      system: '1',
      talkgroup: '100',
      talkgroupLabel: label,
      dateTime: String(getUnixTime(addMinutes(incident.startedAt, minute))),
      audio: new Blob([readMediaFile(fileName)]),
    },
  });
}

function defineClip(minute: number, fileName: ClipFile, label: string): UploadBuilder {
  return (incident) => ({
    path: `/operator/incidents/${incident.id}/clips`,
    fields: {
      label,
      recordedAt: addMinutes(incident.startedAt, minute).toISOString(),
      transcript: formatTranscript(fileName),
      audio: new Blob([readMediaFile(fileName)]),
    },
  });
}

function definePhoto(minute: number, fileName: string, caption: string): UploadBuilder {
  return (incident) => ({
    path: `/operator/incidents/${incident.id}/photos`,
    fields: {
      caption,
      credit: 'Sample illustration',
      takenAt: addMinutes(incident.startedAt, minute).toISOString(),
      photo: new Blob([readMediaFile(fileName)]),
    },
  });
}

/** Returns the function that uploads the media of each incident that the API has since ingested. */
export function createMediaUploader(apiUrl: string): () => Promise<void> {
  const completedIds = new Set<string>();

  async function sendRequest(path: string, options?: RequestInit): Promise<Response> {
    const headers = { 'X-Operator-Key': OPERATOR_KEY };
    const response = await fetch(`${apiUrl}${path}`, { ...options, headers });
    if (!response.ok) throw new Error(`${path} returned ${await response.text()}`);
    return response;
  }

  async function sendUpload({ path, fields }: Upload): Promise<void> {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    await sendRequest(path, { method: 'POST', body });
  }

  return async () => {
    const { items }: IncidentList = await (await sendRequest('/operator/incidents')).json();
    for (const incident of items.filter(({ id }) => !completedIds.has(id))) {
      for (const buildUpload of UPLOADS_BY_ADDRESS[incident.address] ?? []) {
        await sendUpload(buildUpload(incident));
      }
      completedIds.add(incident.id);
    }
  };
}
