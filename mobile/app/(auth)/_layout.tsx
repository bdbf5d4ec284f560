import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { getSignInOptions } from '@/hooks/useSignIn';

export default function SignInLayout(): ReactElement {
  const { hasPassword, codeChannels } = getSignInOptions();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="sign-in" />
      <Stack.Protected guard={hasPassword}>
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="reset-password" />
      </Stack.Protected>
      <Stack.Protected guard={codeChannels.length > 0}>
        <Stack.Screen name="code-sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
