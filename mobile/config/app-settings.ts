import type { FirebaseOptions } from 'firebase/app';
import { z } from 'zod';

import { SIGN_IN_METHODS, type SignInMethod } from './runtime';

const requiredSchema = z.string().trim().min(1);
const settingsSchema = z.object({
  FIREBASE_API_KEY: requiredSchema,
  FIREBASE_PROJECT_ID: requiredSchema,
  FIREBASE_APP_ID: requiredSchema,
  SIGN_IN_METHODS: requiredSchema
    .default('password')
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(z.enum(SIGN_IN_METHODS))),
});

type AppSettings =
  { firebaseOptions: FirebaseOptions; signInMethods: SignInMethod[] } | { invalidNames: string[] };

export function parseAppSettings(settings: unknown): AppSettings {
  const { data, error } = settingsSchema.safeParse(settings ?? {});
  if (error) return { invalidNames: error.issues.map(({ path }) => String(path[0])) };
  return {
    firebaseOptions: {
      apiKey: data.FIREBASE_API_KEY,
      projectId: data.FIREBASE_PROJECT_ID,
      appId: data.FIREBASE_APP_ID,
    },
    signInMethods: data.SIGN_IN_METHODS,
  };
}
