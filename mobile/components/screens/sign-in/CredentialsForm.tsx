import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '@/components/ui';
import { usePasswordSignIn } from '@/hooks/useSignIn';

import { EMAIL_INPUT_PROPS } from './input-props';
import { SubmitSection } from './SubmitSection';

const MIN_PASSWORD_LENGTH = 8;

export function CredentialsForm({ mode }: { mode: 'signIn' | 'signUp' }): ReactElement {
  const isSignUp = mode === 'signUp';
  const request = usePasswordSignIn(mode);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(
      z.object({
        email: emailSchema,
        password: z.string().min(isSignUp ? MIN_PASSWORD_LENGTH : 1),
      }),
    ),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit((credentials) => request.mutate(credentials));

  return (
    <>
      <FormField
        control={control}
        name="email"
        label={t('common.email')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('signIn.password')}
        hint={isSignUp ? t('validation.too_short', { limit: MIN_PASSWORD_LENGTH }) : undefined}
        secureTextEntry
        autoCapitalize="none"
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitSection label={t(`signIn.${mode}`)} request={request} onSubmit={submitForm} />
    </>
  );
}
