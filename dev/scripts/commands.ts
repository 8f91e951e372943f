/** The shell commands of the servers, shared by `npm run dev` and the end-to-end tests. */
import { buildServerUrls, LOOPBACK_HOST, type ServerPorts } from '../ports';

const SERVER_CLI = 'uv run --quiet --directory server python -m dev';

export interface StackOptions {
  /** Names the database and the directory of media files. */
  profile: string;
  ports: ServerPorts;
  /** The address at which the app reaches the servers. */
  publicHost: string;
  isAutonomous: boolean;
}

type StackCommands = Record<'prepare' | 'fixtures' | 'api' | 'worker', string>;

export function buildStackCommands({
  profile,
  ports,
  publicHost,
  isAutonomous,
}: StackOptions): StackCommands {
  const listenHost = publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
  const { apiUrl, fixtureUrl } = buildServerUrls(publicHost, ports);
  return {
    prepare: `${SERVER_CLI} prepare-profile ${profile}`,
    fixtures:
      `tsx dev/fixture-server/main.ts --host ${listenHost} --port ${ports.fixtures}` +
      ` --public-url ${fixtureUrl} --api-url ${apiUrl}${isAutonomous ? ' --autonomous' : ''}`,
    api: `${SERVER_CLI} serve-api ${profile} ${fixtureUrl} ${listenHost} ${ports.api}`,
    worker: `${SERVER_CLI} run-worker ${profile} ${fixtureUrl}`,
  };
}

export const PREPARE_PREVIEW_COMMAND =
  'tsx dev/scripts/copyMapWorker.ts && tsx dev/scripts/buildPreviewBasemap.ts';

export const EXPO_ENVIRONMENT = {
  // Metro needs neither an Expo account nor Expo's servers.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};
