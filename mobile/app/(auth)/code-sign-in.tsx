import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import { AddressForm } from '@/components/screens/sign-in/AddressForm';
import { BrandPanel } from '@/components/screens/sign-in/BrandPanel';
import { CodeForm } from '@/components/screens/sign-in/CodeForm';
import { Button, Chips } from '@/components/ui';
import { getSignInOptions, useCodeRequest } from '@/hooks/useSignIn';
import { navigateBack } from '@/utils/navigation';

export default function CodeSignInRoute(): ReactElement {
  const { hasPassword, codeChannels } = getSignInOptions();
  const [channel, setChannel] = useState(codeChannels[0] ?? 'sms');
  const [addresses, setAddresses] = useState({ sms: '', email: '' });
  const request = useCodeRequest();
  const requestCode = (to: string): void => {
    setAddresses({ ...addresses, [channel]: to });
    request.mutate({ channel, to });
  };

  return (
    <BrandPanel title={t('signIn.useCode')}>
      {request.isSuccess ? (
        <CodeForm recipient={request.variables} onRestart={request.reset} />
      ) : (
        <>
          {codeChannels.length > 1 && (
            <Chips
              label={t('signIn.channel')}
              options={codeChannels}
              getOptionLabel={(option) => t(option === 'sms' ? 'common.phone' : 'common.email')}
              selected={channel}
              onPress={setChannel}
            />
          )}
          <AddressForm
            key={channel}
            channel={channel}
            initialAddress={addresses[channel]}
            submitLabel={t('signIn.sendCode')}
            request={request}
            onSubmit={requestCode}
          />
        </>
      )}
      {hasPassword && (
        <Button variant="plain" label={t('signIn.usePassword')} onPress={navigateBack} />
      )}
    </BrandPanel>
  );
}
