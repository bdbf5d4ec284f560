import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

import { DEMO_MEMBERS, DEMO_OWNER, DEMO_PASSWORD } from './demo/demo-data';
import { seedDemoTeam } from './demo/seed-demo-team';
import { connectServer } from './emulators/connect-server';
import { DEV_APP_PORT, DEV_EMULATOR_PORTS, LOOPBACK_HOST } from './emulators/settings';
import { startEmulators } from './emulators/start-emulators';
import { DELIVERY_LOG_PREFIX, consoleDelivery } from './functions/console-delivery';
import { assertPortsFree } from './system/ports';
import {
  DEV_APP_DIRECTORY,
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
  REPOSITORY_ROOT,
  stopProcess,
  waitUntilReady,
} from './system/processes';

const APP_URL = `http://${LOOPBACK_HOST}:${DEV_APP_PORT}`;
const isLanEnabled = process.argv.includes('--lan');
const stopCallbacks: (() => Promise<void>)[] = [];
let isStopping = false;

async function stopServers(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  await Promise.all(stopCallbacks.map((stop) => stop()));
  process.exit(exitCode);
}

function startMetro(): ChildProcess {
  return spawn(
    EXPO_CLI_PATH,
    ['start', '--port', String(DEV_APP_PORT), isLanEnabled ? '--lan' : '--localhost'],
    {
      cwd: DEV_APP_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
}

/** Also requests the web bundle, so that the first visit does not wait for the bundler. */
async function isAppServed(): Promise<boolean> {
  const page = await fetch(APP_URL).catch(() => null);
  const bundlePath = (await page?.text())?.match(/<script src="([^"]+)"/)?.[1];
  if (!bundlePath) return false;
  const bundle = await fetch(new URL(bundlePath, APP_URL));
  if (!bundle.ok) throw new Error(`The web bundle failed with status ${bundle.status}.`);
  return true;
}

function printReadyMessage(): void {
  const logins = [DEMO_OWNER, ...DEMO_MEMBERS].map(
    ({ name, email }) => `  ${name.padEnd(12)}${email}`,
  );
  console.log(`\nTallybay is ready at ${APP_URL}`);
  if (isLanEnabled)
    console.log(`In Expo Go, open exp://<this computer's LAN address>:${DEV_APP_PORT}`);
  console.log(`\nTest logins (password ${DEMO_PASSWORD}):\n${logins.join('\n')}`);
  console.log(
    '\nSign-in codes and password reset links are printed here. Ctrl-C saves the data and stops.',
  );
}

async function runDev(): Promise<void> {
  await assertPortsFree({ ...DEV_EMULATOR_PORTS, app: DEV_APP_PORT });
  const emulators = await startEmulators({
    ports: DEV_EMULATOR_PORTS,
    host: isLanEnabled ? '0.0.0.0' : LOOPBACK_HOST,
    dataDirectory: path.join(REPOSITORY_ROOT, 'dev/.data'),
    shouldWatch: true,
    onLogLine: (line) => {
      if (line.includes(DELIVERY_LOG_PREFIX) || /To reset the password|Unhandled error/.test(line))
        console.log(line);
    },
  });
  const metro = startMetro();
  stopCallbacks.push(emulators.stop, () => stopProcess(metro));

  await emulators.waitUntilReady();
  await seedDemoTeam(connectServer(DEV_EMULATOR_PORTS, consoleDelivery));
  await waitUntilReady('Metro', metro, isAppServed);
  printReadyMessage();
  for (const child of [emulators.process, metro])
    child.on('exit', (exitCode) => void stopServers(exitCode ?? 0));
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopServers(0));
runDev().catch((error: unknown) => {
  if (!isStopping) console.error(error instanceof Error ? error.message : error);
  return stopServers(1);
});
