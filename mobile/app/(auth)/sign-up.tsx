import { t } from 'i18next';
import type { ReactElement } from 'react';

import { BrandPanel } from '@/components/screens/sign-in/BrandPanel';
import { CredentialsForm } from '@/components/screens/sign-in/CredentialsForm';
import { Button } from '@/components/ui';
import { navigateBack } from '@/utils/navigation';

export default function SignUpRoute(): ReactElement {
  return (
    <BrandPanel title={t('signIn.signUpTitle')}>
      <CredentialsForm mode="signUp" />
      <Button variant="plain" label={t('signIn.backToSignIn')} onPress={navigateBack} />
    </BrandPanel>
  );
}
