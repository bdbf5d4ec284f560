import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccount, useHasAccess } from '@/hooks/useAccount';
import { useColors } from '@/styles/colors';

/** The access rule of every route. A denied deep link falls back to `index`. */
export function RootNavigator(): ReactElement {
  const { status } = useAccount();
  const isMember = useHasAccess('member');
  const isReceiver = useHasAccess('receiver');
  const isManager = useHasAccess('manager');
  const contentStyle = { backgroundColor: useColors().page };

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'loading' || status === 'noTeam'}>
        <Stack.Screen name="create-team" />
        <Stack.Screen name="join-team" />
      </Stack.Protected>
      <Stack.Protected guard={isMember}>
        <Stack.Screen name="(tabs)" options={{ animation: 'none' }} />
        <Stack.Screen name="history" />
      </Stack.Protected>
      <Stack.Protected guard={isReceiver}>
        <Stack.Screen name="notes/new" />
        <Stack.Screen name="notes/[id]/index" />
        <Stack.Screen name="notes/[id]/reconciliation" />
      </Stack.Protected>
      <Stack.Protected guard={isManager}>
        <Stack.Screen name="(manager)" />
      </Stack.Protected>
    </Stack>
  );
}
