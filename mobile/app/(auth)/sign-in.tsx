import { Redirect, router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { BrandPanel } from '@/components/screens/sign-in/BrandPanel';
import { CredentialsForm } from '@/components/screens/sign-in/CredentialsForm';
import { Button, Row } from '@/components/ui';
import { getSignInOptions } from '@/hooks/useSignIn';

export default function SignInRoute(): ReactElement {
  const { hasPassword, codeChannels } = getSignInOptions();
  if (!hasPassword) return <Redirect href="/code-sign-in" />;
  return (
    <BrandPanel title={t('signIn.title')}>
      <CredentialsForm mode="signIn" />
      {codeChannels.length > 0 && (
        <Button
          variant="tinted"
          label={t('signIn.useCode')}
          onPress={() => router.navigate('/code-sign-in')}
        />
      )}
      <Row>
        <Button
          fill
          variant="plain"
          label={t('signIn.forgotPassword')}
          onPress={() => router.navigate('/reset-password')}
        />
        <Button
          fill
          variant="plain"
          label={t('signIn.signUp')}
          onPress={() => router.navigate('/sign-up')}
        />
      </Row>
    </BrandPanel>
  );
}
