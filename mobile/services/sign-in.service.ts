import type { CodeRecipient, Language } from '@tallybay/domain';
import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import { getAppRuntime } from '@/config/runtime';
import type { Unsubscribe } from '@/utils/async';

import { callFunction } from './callable.service';

export interface Credentials {
  email: string;
  password: string;
}

export function watchUserId(onUserId: (userId: string | null) => void): Unsubscribe {
  return onAuthStateChanged(getAppRuntime().auth, (user) => onUserId(user?.uid ?? null));
}

export async function signInWithPassword({ email, password }: Credentials): Promise<void> {
  await signInWithEmailAndPassword(getAppRuntime().auth, email, password);
}

export async function signUpWithPassword({ email, password }: Credentials): Promise<void> {
  await createUserWithEmailAndPassword(getAppRuntime().auth, email, password);
}

export async function sendPasswordReset(email: string, language: Language): Promise<void> {
  const { auth } = getAppRuntime();
  auth.languageCode = language;
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    // An unknown address looks like a success, so that the form does not reveal accounts.
    if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) throw error;
  }
}

export async function signInWithCode(request: CodeRecipient & { code: string }): Promise<void> {
  const { token } = await callFunction('verifySignInCode', request);
  await signInWithCustomToken(getAppRuntime().auth, token);
}

export function signOutUser(): Promise<void> {
  return signOut(getAppRuntime().auth);
}
