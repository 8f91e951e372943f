import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { FixtureEnvironment } from '../environment';
import { SCENARIO, type ScenarioCall, type SourceId } from './scenario';

/** The scenario restarts with new ids in each cycle, so a restart within one adds nothing. */
const CYCLE_MS = 3 * millisecondsInHour;

/** Earlier cycles whose incidents could still be on the map. */
const WITHDRAWN_CYCLE_OFFSETS = [1, 2, 3];

/** No source's allowlist has this type, so the server removes a call that changes to it. */
export const WITHDRAWN_TYPE = 'TEST';

/** A call as its source knows it now. Times are epoch milliseconds. */
export interface Call extends ScenarioCall {
  id: string;
  startedAt: number;
  units: { code: string; assignedAt: number }[];
  arrivedAt?: number;
  closedAt?: number;
}

export function listCalls(environment: FixtureEnvironment, sourceId: SourceId): Call[] {
  const { isAutonomous, startedAt } = environment;
  const now = isAutonomous ? environment.getNow() : Math.min(environment.getNow(), startedAt);
  const cycle = Math.floor(Math.max(now, startedAt) / CYCLE_MS);
  const scenarioStart = Math.max(startedAt, cycle * CYCLE_MS);

  function getTime(minute: number): number {
    return scenarioStart + minute * millisecondsInMinute;
  }

  function getPastTime(minute = Infinity): number | undefined {
    return getTime(minute) <= now ? getTime(minute) : undefined;
  }

  return SCENARIO[sourceId].flatMap((scenarioCall, index) => {
    const call: Call = {
      ...scenarioCall,
      id: buildCallId(cycle, index),
      startedAt: getTime(scenarioCall.minute),
      units: (scenarioCall.assignments ?? [])
        .flatMap(([minute, codes]) =>
          codes.split(' ').map((code) => ({ code, assignedAt: getTime(minute) })),
        )
        .filter((unit) => unit.assignedAt <= now),
      arrivedAt: getPastTime(scenarioCall.arrivalMinute),
      closedAt: getPastTime(scenarioCall.closeMinute),
    };
    const withdrawnCalls = WITHDRAWN_CYCLE_OFFSETS.map((offset) => ({
      ...call,
      id: buildCallId(cycle - offset, index),
      type: WITHDRAWN_TYPE,
      startedAt: call.startedAt - offset * CYCLE_MS,
    }));
    return [call, ...withdrawnCalls].filter((listedCall) => listedCall.startedAt <= now);
  });
}

function buildCallId(cycle: number, index: number): string {
  return `F${cycle}${String(index).padStart(3, '0')}`;
}
