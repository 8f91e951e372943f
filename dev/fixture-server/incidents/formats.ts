/** Renders calls in the format of each dispatch feed. */
import type { Call } from './calls';

const timeZone = 'America/Los_Angeles';

/** "2027-01-08T09:12:00.000" */
function formatSocrataTime(time: number): string {
  return `${new Date(time).toLocaleString('sv-SE', { timeZone }).replace(' ', 'T')}.000`;
}

/** "1/8/2027 9:12:00 AM" */
function formatPageTime(time: number): string {
  return new Date(time).toLocaleString('en-US', { timeZone }).replace(/,?\s/g, ' ');
}

/** "Jan 8 2027 9:12AM" */
function formatPatrolTime(time: number): string {
  return new Date(time)
    .toLocaleString('en-US', { timeZone, dateStyle: 'medium', timeStyle: 'short' })
    .replace(/,|\s(?=[AP]M)/g, '');
}

export function renderSeattleCall(call: Call): object {
  return {
    incident_number: call.id,
    type: call.type,
    address: call.address,
    datetime: formatSocrataTime(call.startedAt),
    latitude: String(call.latitude),
    longitude: String(call.longitude),
  };
}

export function renderSeattlePage(calls: Call[]): string {
  const headings = ['Date/Time', 'Incident #', 'Level', 'Units', 'Location', 'Type'];
  const rows = calls.map((call, index) => {
    const units = call.units.map((unit) => unit.code).join(' ');
    const values = [formatPageTime(call.startedAt), call.id, '1', units, call.address, call.type];
    return `<tr id=row_${index}>${renderCells(values, call.closedAt ? 'closed' : 'active')}</tr>`;
  });
  return `<html><body><table><tr>${renderCells(headings, 'regbold')}</tr>${rows.join('\n')}</table></body></html>`;
}

function renderCells(values: string[], className: string): string {
  return values.map((value) => `<td class="${className}">${value}</td>`).join('');
}

export function renderAustinCall(call: Call): object {
  return {
    traffic_report_id: call.id,
    published_date: new Date(call.startedAt),
    issue_reported: call.type,
    address: call.address,
    latitude: String(call.latitude),
    longitude: String(call.longitude),
    traffic_report_status: call.closedAt ? 'ARCHIVED' : 'ACTIVE',
    traffic_report_status_date_time: new Date(call.closedAt ?? call.startedAt),
  };
}

export function renderPatrolDocument(calls: Call[]): string {
  const logs = calls.filter((call) => !call.closedAt).map(renderPatrolLog);
  return `<?xml version="1.0" ?>\n<State><Center ID = "SAHB"><Dispatch ID = "SACC">${logs.join('\n')}</Dispatch></Center></State>`;
}

function renderPatrolLog(call: Call): string {
  const unitEntries = call.units.map((unit) => renderUnitEntry(unit.assignedAt, 'Unit Assigned'));
  if (call.arrivedAt) unitEntries.push(renderUnitEntry(call.arrivedAt, 'Unit At Scene'));
  return `<Log ID = "${call.id}">
    <LogTime>"${formatPatrolTime(call.startedAt)}"</LogTime>
    <LogType>"${call.type}"</LogType>
    <Location>"${call.address}"</Location>
    <Area>"${call.area}"</Area>
    <LATLON>"${Math.round(call.latitude * 1e6)}:${Math.round(-call.longitude * 1e6)}"</LATLON>
    <LogDetails>${unitEntries.join('')}</LogDetails></Log>`;
}

function renderUnitEntry(time: number, detail: string): string {
  return `<units><UnitTime>"${formatPatrolTime(time)}"</UnitTime><UnitDetail>"${detail}"</UnitDetail></units>`;
}
