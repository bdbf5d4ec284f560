import { zodResolver } from '@hookform/resolvers/zod';
import { supplierFieldsSchema, type Supplier } from '@tallybay/domain';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FormField, Sheet, SheetBody } from '@/components/ui';
import { useCallable } from '@/hooks/queries/useCallable';

export function SupplierSheet({
  supplier,
  onClose,
}: {
  supplier?: Supplier;
  onClose: () => void;
}): ReactElement {
  const [supplierId] = useState(() => supplier?.id ?? randomUUID());
  const saving = useCallable('saveSupplier', onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(supplierFieldsSchema),
    defaultValues: {
      name: supplier?.name ?? '',
      taxId: supplier?.taxId ?? '',
      phone: supplier?.phone ?? '',
    },
  });
  const submitForm = handleSubmit((fields) => saving.mutate({ ...fields, supplierId }));
  return (
    <Sheet title={t(supplier ? 'suppliers.edit' : 'suppliers.new')} onClose={onClose}>
      <SheetBody
        isDirty={formState.isDirty}
        actions={
          <Button fill label={t('common.save')} isLoading={saving.isPending} onPress={submitForm} />
        }
      >
        <FormField control={control} name="name" label={t('common.name')} autoFocus={!supplier} />
        <FormField
          control={control}
          name="taxId"
          label={t('suppliers.taxId')}
          hint={t('common.optional')}
          autoCorrect={false}
        />
        <FormField
          control={control}
          name="phone"
          label={t('common.phone')}
          hint={t('common.optional')}
          inputMode="tel"
        />
      </SheetBody>
    </Sheet>
  );
}
