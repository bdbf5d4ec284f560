import { zodResolver } from '@hookform/resolvers/zod';
import {
  commentSchema,
  idSchema,
  removeDuplicates,
  shortTextSchema,
  type Order,
} from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormField, SelectField, SheetBody } from '@/components/ui';
import { useOpenOrders, useSuppliers } from '@/hooks/queries/useCatalogue';
import type { Draft } from '@/hooks/useDrafts';

const NO_ORDER_ID = 'none';

const detailsFormSchema = z.object({
  supplierId: idSchema,
  orderId: z.string().transform((id) => (id === NO_ORDER_ID ? null : id)),
  supplierDocumentNumber: shortTextSchema,
  comment: commentSchema,
});

interface DetailsFormProps {
  draft: Draft;
  order: Order | null;
  onSave: (details: z.output<typeof detailsFormSchema>) => void;
}

export function DetailsForm({ draft, order, onSave }: DetailsFormProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(detailsFormSchema),
    defaultValues: {
      supplierId: draft.supplierId,
      orderId: draft.orderId ?? NO_ORDER_ID,
      supplierDocumentNumber: draft.supplierDocumentNumber ?? '',
      comment: draft.comment ?? '',
    },
  });
  const { value: supplierId, onChange: setSupplierId } = useController({
    control,
    name: 'supplierId',
  }).field;
  const { value: orderId, onChange: setOrderId } = useController({
    control,
    name: 'orderId',
  }).field;
  const suppliers = useSuppliers().data ?? [];
  const orderOptions = removeDuplicates(useOpenOrders().concat(order ?? []))
    .filter((candidate) => candidate.supplierId === supplierId)
    .map(({ id, number }) => ({ id, name: number }));
  const changeSupplier = (id: string): void => {
    if (id !== supplierId) setOrderId(NO_ORDER_ID);
    setSupplierId(id);
  };

  return (
    <SheetBody
      isDirty={formState.isDirty}
      actions={
        <Button
          fill
          isLarge
          label={t('common.save')}
          onPress={handleSubmit((details) => onSave(details))}
        />
      }
    >
      <FormField
        control={control}
        name="supplierDocumentNumber"
        label={t('note.supplierDocument')}
        hint={t('common.optional')}
        autoCorrect={false}
      />
      <SelectField
        label={t('suppliers.supplier')}
        options={suppliers}
        value={supplierId}
        onChange={changeSupplier}
      />
      <SelectField
        label={t('orders.order')}
        options={[{ id: NO_ORDER_ID, name: t('receiving.withoutOrder') }, ...orderOptions]}
        value={orderId}
        onChange={setOrderId}
      />
      <FormField control={control} name="comment" label={t('note.comment')} />
    </SheetBody>
  );
}
