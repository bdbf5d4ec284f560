import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createFirebaseServices } from '@/config/firebase';
import { SIGN_IN_METHODS } from '@/config/runtime';
import { startApp } from '@/start-app';

import { EMULATOR_FIREBASE_OPTIONS, connectToEmulators } from '../emulators/connect-client';
import { DEV_EMULATOR_PORTS, LOOPBACK_HOST, type EmulatorPorts } from '../emulators/settings';

// Browser tests run their own emulators, and define this global before the bundle loads.
const { testEmulatorPorts } = globalThis as { testEmulatorPorts?: EmulatorPorts };
// The emulators run on the computer that serves the bundle.
const host =
  Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

const services = createFirebaseServices(EMULATOR_FIREBASE_OPTIONS);
connectToEmulators(services, host ?? LOOPBACK_HOST, testEmulatorPorts ?? DEV_EMULATOR_PORTS);
startApp({ ...services, signInMethods: SIGN_IN_METHODS });
