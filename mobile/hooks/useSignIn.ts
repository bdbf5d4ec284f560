import type { CodeRecipient } from '@tallybay/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getAppRuntime } from '@/config/runtime';
import { callFunction } from '@/services/callable.service';
import {
  sendPasswordReset,
  signInWithCode,
  signInWithPassword,
  signUpWithPassword,
  type Credentials,
} from '@/services/sign-in.service';
import { applyTimeout } from '@/utils/async';
import { getLanguage } from '@/utils/format';

const SIGN_IN_TIMEOUT_MS = 15_000;

type SignInRequest<Input> = UseMutationResult<void, Error, Input>;

export function getSignInOptions(): {
  hasPassword: boolean;
  codeChannels: CodeRecipient['channel'][];
} {
  const { signInMethods } = getAppRuntime();
  return {
    hasPassword: signInMethods.includes('password'),
    codeChannels: signInMethods.filter((method) => method !== 'password'),
  };
}

function useSignInRequest<Input>(
  sendRequest: (input: Input) => Promise<void>,
): SignInRequest<Input> {
  // A zero gcTime keeps the password from staying in the mutation cache.
  return useMutation({
    mutationFn: (input: Input) => applyTimeout(sendRequest(input), SIGN_IN_TIMEOUT_MS),
    gcTime: 0,
  });
}

export function usePasswordSignIn(mode: 'signIn' | 'signUp'): SignInRequest<Credentials> {
  return useSignInRequest(mode === 'signIn' ? signInWithPassword : signUpWithPassword);
}

export function usePasswordReset(): SignInRequest<string> {
  return useSignInRequest((email) => sendPasswordReset(email, getLanguage()));
}

export function useCodeRequest(): SignInRequest<CodeRecipient> {
  return useSignInRequest((recipient) =>
    callFunction('requestSignInCode', { ...recipient, language: getLanguage() }),
  );
}

export function useCodeSignIn(): SignInRequest<CodeRecipient & { code: string }> {
  return useSignInRequest(signInWithCode);
}
