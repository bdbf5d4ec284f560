import { startTestEmulators } from './test-emulators';

export default async function setUpEmulators() {
  globalThis.stopEmulators = await startTestEmulators();
}
