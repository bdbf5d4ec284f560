import { zodResolver } from '@hookform/resolvers/zod';
import {
  SIGN_IN_CODE_LIFETIME_MINUTES,
  formatPhone,
  signInCodeSchema,
  type CodeRecipient,
} from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormField, Text } from '@/components/ui';
import { useCodeSignIn } from '@/hooks/useSignIn';

import { SubmitSection } from './SubmitSection';

export function CodeForm({
  recipient,
  onRestart,
}: {
  recipient: CodeRecipient;
  onRestart: () => void;
}): ReactElement {
  const request = useCodeSignIn();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ code: signInCodeSchema })),
    defaultValues: { code: '' },
  });
  const submitForm = handleSubmit(({ code }) => request.mutate({ ...recipient, code }));
  const address = recipient.channel === 'sms' ? formatPhone(recipient.to) : recipient.to;
  return (
    <>
      <Text color="secondaryText">
        {t('signIn.codeSent', { address, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      </Text>
      <FormField
        control={control}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <SubmitSection label={t('signIn.signIn')} request={request} onSubmit={submitForm} />
      <Button variant="tinted" label={t('signIn.requestNewCode')} onPress={onRestart} />
    </>
  );
}
