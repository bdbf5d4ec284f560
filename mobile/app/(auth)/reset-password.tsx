import { t } from 'i18next';
import type { ReactElement } from 'react';

import { AddressForm } from '@/components/screens/sign-in/AddressForm';
import { BrandPanel } from '@/components/screens/sign-in/BrandPanel';
import { Banner, Button } from '@/components/ui';
import { usePasswordReset } from '@/hooks/useSignIn';
import { navigateBack } from '@/utils/navigation';

export default function ResetPasswordRoute(): ReactElement {
  const request = usePasswordReset();
  return (
    <BrandPanel title={t('signIn.resetTitle')}>
      {request.isSuccess ? (
        <Banner tone="success" text={t('signIn.resetSent', { email: request.variables })} />
      ) : (
        <AddressForm
          channel="email"
          submitLabel={t('signIn.sendResetLink')}
          request={request}
          onSubmit={request.mutate}
        />
      )}
      <Button variant="plain" label={t('signIn.backToSignIn')} onPress={navigateBack} />
    </BrandPanel>
  );
}
