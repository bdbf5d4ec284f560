import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { DEV_APP_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/system/processes';
import { startTestEmulators } from '../support/test-emulators';

/** Builds the development entry for the web in release mode, and starts the emulators. */
export default async function setUpBrowserTests(config) {
  const outputDirectory = path.join(DEV_APP_DIRECTORY, 'dist', String(process.pid));
  await promisify(execFile)(
    EXPO_CLI_PATH,
    ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: DEV_APP_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT },
    },
  );
  process.env.TEST_WEB_BUNDLE = outputDirectory;
  const stopEmulators = await startTestEmulators(config.metadata.functionsEntry);
  return async () => {
    await stopEmulators();
    fs.rmSync(outputDirectory, { recursive: true });
  };
}
