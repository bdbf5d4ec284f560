import Constants from 'expo-constants';

import { parseAppSettings } from '@/config/app-settings';
import { createFirebaseServices } from '@/config/firebase';
import { startApp, startWithInvalidSettings } from '@/start-app';

const settings = parseAppSettings(Constants.expoConfig?.extra?.settings);

if ('invalidNames' in settings) {
  startWithInvalidSettings(settings.invalidNames);
} else {
  startApp({
    ...createFirebaseServices(settings.firebaseOptions),
    signInMethods: settings.signInMethods,
  });
}
