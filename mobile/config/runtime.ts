import type { FirebaseServices } from './firebase';

export const SIGN_IN_METHODS = ['password', 'sms', 'email'] as const;
export type SignInMethod = (typeof SIGN_IN_METHODS)[number];

/** What an entry point passes to `startApp`. */
export interface AppRuntime extends FirebaseServices {
  signInMethods: readonly SignInMethod[];
}

let appRuntime: AppRuntime | undefined;

export function setAppRuntime(runtime: AppRuntime): void {
  appRuntime = runtime;
}

export function getAppRuntime(): AppRuntime {
  if (!appRuntime) throw new Error('getAppRuntime was called before startApp');
  return appRuntime;
}
