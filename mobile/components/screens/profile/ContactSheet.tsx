import { zodResolver } from '@hookform/resolvers/zod';
import { createPhoneSchema, formatPhone, nameSchema, type Member } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormField, Sheet, SheetBody } from '@/components/ui';
import { useContactUpdate } from '@/hooks/useAccountActions';
import { getDeviceRegion } from '@/utils/device';

import { PHONE_INPUT_PROPS } from '../sign-in/input-props';

export function ContactSheet({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactElement {
  const update = useContactUpdate(onClose);
  const optionalPhoneSchema = z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createPhoneSchema(getDeviceRegion()).nullable());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema, phone: optionalPhoneSchema })),
    defaultValues: { name: member.name, phone: member.phone ? formatPhone(member.phone) : '' },
  });
  const submitForm = handleSubmit((values) => update.mutate(values));
  return (
    <Sheet title={t('profile.contactDetails')} onClose={onClose}>
      <SheetBody
        isDirty={formState.isDirty}
        actions={
          <Button fill label={t('common.save')} isLoading={update.isPending} onPress={submitForm} />
        }
      >
        <FormField
          control={control}
          name="name"
          label={t('setup.yourName')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormField
          control={control}
          name="phone"
          label={t('common.phone')}
          hint={t('profile.phoneHint')}
          {...PHONE_INPUT_PROPS}
        />
      </SheetBody>
    </Sheet>
  );
}
