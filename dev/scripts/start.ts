/** `npm run dev`: prepares the database, then runs every development server until Ctrl-C. */
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { PassThrough } from 'node:stream';
import { parseArgs } from 'node:util';

import { DEVELOPMENT_PORTS as ports, LOOPBACK_HOST } from '../ports';
import { buildStackCommands, EXPO_ENVIRONMENT, PREPARE_PREVIEW_COMMAND } from './commands';
import { exitWithMessage, loadLocalEnvironment, requireUv } from './prerequisites';

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((item) => item?.family === 'IPv4' && !item.internal)?.address;
  return (
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    address ??
    exitWithMessage('Connect this computer to the same network as the phone to use --lan.')
  );
}

const { values: options } = parseArgs({
  options: { lan: { type: 'boolean' }, live: { type: 'boolean' }, reset: { type: 'boolean' } },
});

loadLocalEnvironment();
requireUv();

const profile = options.live ? 'live' : 'development';
const publicHost = options.lan ? findLanAddress() : LOOPBACK_HOST;
const commands = buildStackCommands({ profile, ports, publicHost, isAutonomous: !options.live });

const prepareCommand = `${commands.prepare}${options.reset ? ' --reset' : ''} && ${PREPARE_PREVIEW_COMMAND}`;
if (spawnSync(prepareCommand, { shell: true, stdio: 'inherit' }).status !== 0) process.exit(1);

const hostFlag = options.lan ? '--lan' : '--localhost';
const env = {
  ...EXPO_ENVIRONMENT,
  EXPO_PUBLIC_PROFILE: profile,
  REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
};

console.log(`Browser preview: http://localhost:${ports.preview}`);
console.log(`Development build on a phone: http://${publicHost}:${ports.metro}`);

// Ctrl-C reaches each server twice, from the terminal and from concurrently, and uvicorn answers
// the second signal with a traceback.
const outputStream = new PassThrough();
outputStream.pipe(process.stdout);
process.once('SIGINT', () => outputStream.unpipe().resume());

const { result } = concurrently(
  [
    { name: 'fixtures', command: commands.fixtures },
    { name: 'api', command: commands.api },
    { name: 'worker', command: commands.worker },
    {
      name: 'phone',
      command: `expo start dev/phone --dev-client ${hostFlag} --port ${ports.metro}`,
      env,
    },
    { name: 'preview', command: `expo start dev/browser ${hostFlag} --port ${ports.preview}`, env },
  ],
  { outputStream, killOthersOn: ['failure', 'success'], prefixColors: 'auto', padPrefix: true },
);
result.catch(() => process.exit(1));
