import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from '../emulators/settings';

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function assertPortsFree(portsByService: Record<string, number>): Promise<void> {
  for (const [service, port] of Object.entries(portsByService)) {
    if (!(await isPortFree(port))) {
      throw new Error(`Port ${port} (${service}) is in use. Stop the process that listens on it.`);
    }
  }
}

// Below the ephemeral range, so that an outgoing connection cannot take a port before it is bound.
let nextCandidatePort = 20_000 + (process.pid % 500) * 20;

export async function findFreePort(): Promise<number> {
  const port = nextCandidatePort++;
  return (await isPortFree(port)) ? port : findFreePort();
}
