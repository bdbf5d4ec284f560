import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { RootNavigator } from '@/components/screens/system/RootNavigator';
import { Toasts } from '@/components/ui';
import { queryClient } from '@/config/query-client';
import { useAccount } from '@/hooks/useAccount';
import { useSplashScreen } from '@/hooks/useSplashScreen';

export { CrashScreen as ErrorBoundary } from '@/components/screens/system/CrashScreen';

export default function RootLayout(): ReactElement | null {
  const isReady = useSplashScreen(useAccount().status !== 'restoring');
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <RootNavigator />
          <Toasts />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
