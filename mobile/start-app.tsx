import '@/config/intl-polyfills';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { InvalidSettings } from '@/components/screens/system/InvalidSettings';
import { initializeI18n } from '@/config/i18n';
import { setAppRuntime, type AppRuntime } from '@/config/runtime';
import { startConnectivityTracking } from '@/services/connectivity.service';
import { startAccountSync } from '@/store/account-sync';

const routes = require.context('./app', true, /\.tsx$/);

function App(): ReactElement {
  return <ExpoRoot context={routes} />;
}

export function startApp(runtime: AppRuntime): void {
  void SplashScreen.preventAutoHideAsync();
  setAppRuntime(runtime);
  initializeI18n();
  startConnectivityTracking();
  void startAccountSync();
  registerRootComponent(App);
}

export function startWithInvalidSettings(settingNames: string[]): void {
  initializeI18n();
  registerRootComponent(() => <InvalidSettings settingNames={settingNames} />);
}
