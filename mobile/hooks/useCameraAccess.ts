import { focusManager } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';

import { logBackgroundError } from '@/utils/errors';

/** Asks for the camera once, and checks again when the user returns from Settings. */
export function useCameraAccess(): 'pending' | 'granted' | 'denied' {
  const [permission, requestPermission, getPermission] = useCameraPermissions({ get: false });
  const [hasAsked, setHasAsked] = useState(false);

  useEffect(() => {
    async function requestMissingPermission(): Promise<void> {
      const { granted, canAskAgain } = await getPermission();
      if (!granted && canAskAgain) await requestPermission();
    }
    void requestMissingPermission()
      .catch(logBackgroundError)
      .finally(() => setHasAsked(true));
    return focusManager.subscribe((isFocused) => {
      if (isFocused) getPermission().catch(logBackgroundError);
    });
  }, [getPermission, requestPermission]);

  if (permission?.granted) return 'granted';
  return hasAsked ? 'denied' : 'pending';
}
