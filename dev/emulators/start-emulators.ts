import { spawn, type ChildProcess } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import * as esbuild from 'esbuild';

import { LOOPBACK_HOST, PROJECT_ID, type EmulatorPorts } from './settings';
import functionsManifest from '../../functions/package.json';
import { findFreePort } from '../system/ports';
import { findProgram } from '../system/prerequisites';
import { REPOSITORY_ROOT, stopProcess, waitUntilReady } from '../system/processes';

interface EmulatorOptions {
  ports: EmulatorPorts;
  host?: string;
  functionsEntry?: string;
  /** Imported at start and exported at stop. Without it, the data is discarded. */
  dataDirectory?: string;
  shouldWatch?: boolean;
  onLogLine?: (line: string) => void;
}

export interface Emulators {
  process: ChildProcess;
  logPath: string;
  waitUntilReady(): Promise<void>;
  stop(): Promise<void>;
}

async function writeProjectFiles(
  directory: string,
  ports: EmulatorPorts,
  host: string,
): Promise<void> {
  const createInternalAddress = async (): Promise<object> => ({
    host: LOOPBACK_HOST,
    port: await findFreePort(),
  });
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs24' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: await findFreePort() },
      functions: { host, port: ports.functions },
      hub: await createInternalAddress(),
      logging: await createInternalAddress(),
      eventarc: await createInternalAddress(),
      tasks: await createInternalAddress(),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  fs.mkdirSync(path.join(directory, 'functions'), { recursive: true });
  fs.writeFileSync(path.join(directory, 'firebase.json'), JSON.stringify(config));
  fs.writeFileSync(
    path.join(directory, 'functions/package.json'),
    JSON.stringify(functionsManifest),
  );
  // The CLI refuses paths outside the directory of its configuration.
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'firestore.rules'),
    path.join(directory, 'firestore.rules'),
  );
}

export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  const {
    ports,
    host = LOOPBACK_HOST,
    functionsEntry = 'dev/functions/index.ts',
    dataDirectory,
  } = options;
  findProgram('java');
  const firebasePath = findProgram('firebase');

  const runDirectory = path.join(REPOSITORY_ROOT, 'dev/.run', `emulators-${ports.functions}`);
  fs.rmSync(runDirectory, { recursive: true, force: true });
  await writeProjectFiles(runDirectory, ports, host);
  const bundler = await esbuild.context({
    entryPoints: [path.join(REPOSITORY_ROOT, functionsEntry)],
    outfile: path.join(runDirectory, 'functions', functionsManifest.main),
    bundle: true,
    platform: 'node',
    external: Object.keys(functionsManifest.dependencies),
  });
  await bundler.rebuild();
  if (options.shouldWatch) await bundler.watch();

  if (dataDirectory) fs.mkdirSync(dataDirectory, { recursive: true });
  const dataArguments = dataDirectory ? ['--import', dataDirectory, '--export-on-exit'] : [];
  // The CLI finds its hub through a file in TMPDIR, which concurrent runs must not share.
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tb-'));
  const child = spawn(
    firebasePath,
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      ...dataArguments,
    ],
    {
      cwd: runDirectory,
      env: {
        ...process.env,
        TMPDIR: temporaryDirectory,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
      // In the terminal's process group it would receive Ctrl-C twice, and then skip the export.
      detached: true,
    },
  );

  const logPath = path.join(runDirectory, 'emulators.log');
  fs.writeFileSync(logPath, '');
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      if (fs.existsSync(logPath)) fs.appendFileSync(logPath, `${line}\n`);
      options.onLogLine?.(line);
    });
  }
  const readLog = (): string => fs.readFileSync(logPath, 'utf8');

  return {
    process: child,
    logPath,
    async waitUntilReady() {
      try {
        await waitUntilReady('The Firebase CLI', child, () =>
          readLog().includes('All emulators ready'),
        );
        if (!readLog().includes('function initialized'))
          throw new Error('The functions did not load.');
      } catch (error) {
        throw new Error(`${readLog()}\n${String(error)}`);
      }
    },
    async stop() {
      await stopProcess(child);
      // Not awaited: Ctrl-C also ends esbuild's process, which then never replies.
      void bundler.dispose();
      for (const directory of [runDirectory, temporaryDirectory]) {
        fs.rmSync(directory, { recursive: true, force: true });
      }
    },
  };
}
