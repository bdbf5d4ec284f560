import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const DEV_APP_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/app');
export const EXPO_CLI_PATH = path.join(REPOSITORY_ROOT, 'node_modules/.bin/expo');
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function waitUntilReady(
  name: string,
  child: ChildProcess,
  isReady: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isReady())) {
    if (hasExited(child)) throw new Error(`${name} exited during startup.`);
    if (Date.now() > deadline)
      throw new Error(`${name} did not start within ${STARTUP_TIMEOUT_MS} ms.`);
    await sleep(POLL_INTERVAL_MS);
  }
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) return;
  child.kill('SIGINT');
  await once(child, 'exit');
}
