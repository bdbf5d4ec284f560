import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator, type Firestore } from 'firebase/firestore';
import { connectFunctionsEmulator, type Functions } from 'firebase/functions';

import { PROJECT_ID, type EmulatorPorts } from './settings';

export const EMULATOR_FIREBASE_OPTIONS = {
  projectId: PROJECT_ID,
  apiKey: 'emulator',
  appId: 'emulator',
};

export function connectToEmulators(
  { auth, firestore, functions }: { auth: Auth; firestore: Firestore; functions: Functions },
  host: string,
  ports: EmulatorPorts,
): void {
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}
