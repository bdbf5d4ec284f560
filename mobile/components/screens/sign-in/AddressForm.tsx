import { zodResolver } from '@hookform/resolvers/zod';
import { createPhoneSchema, emailSchema, type CodeRecipient } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '@/components/ui';
import { getDeviceRegion } from '@/utils/device';

import { EMAIL_INPUT_PROPS, PHONE_INPUT_PROPS } from './input-props';
import { SubmitSection, type RequestState } from './SubmitSection';

interface AddressFormProps {
  channel: CodeRecipient['channel'];
  initialAddress?: string;
  submitLabel: string;
  request: RequestState;
  onSubmit: (address: string) => void;
}

export function AddressForm({
  channel,
  initialAddress = '',
  submitLabel,
  request,
  onSubmit,
}: AddressFormProps): ReactElement {
  const isPhone = channel === 'sms';
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ address: isPhone ? createPhoneSchema(getDeviceRegion()) : emailSchema }),
    ),
    defaultValues: { address: initialAddress },
  });
  const submitForm = handleSubmit(({ address }) => onSubmit(address));
  return (
    <>
      <FormField
        control={control}
        name="address"
        label={t(isPhone ? 'common.phone' : 'common.email')}
        {...(isPhone ? PHONE_INPUT_PROPS : EMAIL_INPUT_PROPS)}
        onSubmitEditing={() => submitForm()}
      />
      <SubmitSection label={submitLabel} request={request} onSubmit={submitForm} />
    </>
  );
}
