import { startEmulators } from '../../dev/emulators/start-emulators';
import { findFreePort } from '../../dev/system/ports';

/** Starts empty emulators on free ports, publishes them to test workers, and returns `stop`. */
export async function startTestEmulators(functionsEntry?: string) {
  const ports = {
    auth: await findFreePort(),
    firestore: await findFreePort(),
    functions: await findFreePort(),
  };
  const emulators = await startEmulators({ ports, functionsEntry });
  try {
    await emulators.waitUntilReady();
  } catch (error) {
    await emulators.stop();
    throw error;
  }
  process.env.TEST_EMULATOR_PORTS = JSON.stringify(ports);
  process.env.TEST_EMULATOR_LOG = emulators.logPath;
  return emulators.stop;
}
