import { zodResolver } from '@hookform/resolvers/zod';
import { UNITS, barcodeSchema, productNameSchema, type ProductSummary } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, Chips, Field, FormField, SheetBody } from '@/components/ui';
import { useMemberAccount } from '@/hooks/useAccount';
import { useStrayScanGuard } from '@/hooks/useStrayScanGuard';
import { createPriceFieldSchema, formatPriceField } from '@/utils/number-fields';

export type ProductFields = Pick<ProductSummary, 'name' | 'barcode' | 'unit' | 'price'>;

interface ProductFormProps {
  product: Partial<ProductSummary>;
  /** For a product made while scanning, whose code was just found to be unused. */
  isBarcodeFixed?: boolean;
  isSaving?: boolean;
  notice?: ReactNode;
  secondaryAction?: ReactNode;
  onStrayScan: () => void;
  onSave: (fields: ProductFields) => void;
}

export function ProductForm({
  product,
  isBarcodeFixed,
  isSaving,
  notice,
  secondaryAction,
  onStrayScan,
  onSave,
}: ProductFormProps): ReactElement {
  const { currency } = useMemberAccount().team;
  const { control, handleSubmit, formState, getValues, setValue } = useForm({
    resolver: zodResolver(
      z.object({
        name: productNameSchema,
        barcode: barcodeSchema.transform((barcode) => barcode || null),
        unit: z.enum(UNITS),
        price: z
          .string()
          .transform((text) => text.trim() || '0')
          .pipe(createPriceFieldSchema(currency)),
      }),
    ),
    defaultValues: {
      name: product.name ?? '',
      barcode: product.barcode ?? '',
      unit: product.unit ?? 'pcs',
      price: product.price ? formatPriceField(product.price, currency) : '',
    },
  });
  const { value: unit, onChange: setUnit } = useController({ control, name: 'unit' }).field;
  const nameGuard = useStrayScanGuard(
    () => getValues('name'),
    (text) => setValue('name', text),
    onStrayScan,
  );
  const priceGuard = useStrayScanGuard(
    () => getValues('price'),
    (text) => setValue('price', text),
    onStrayScan,
  );

  return (
    <SheetBody
      isDirty={formState.isDirty}
      actions={
        <>
          {secondaryAction}
          <Button
            fill
            isLarge
            label={t('common.save')}
            isLoading={isSaving}
            onPress={handleSubmit((fields) => onSave(fields))}
          />
        </>
      }
    >
      {notice}
      <FormField
        control={control}
        name="name"
        label={t('common.name')}
        autoFocus={!product.id}
        {...nameGuard}
      />
      <Field
        label={t('catalogue.unit')}
        hint={product.wasReceived ? t('refusals.unit_locked') : undefined}
      >
        <Chips
          label={t('catalogue.unit')}
          options={UNITS}
          getOptionLabel={(option) => t(`units.${option}`)}
          selected={unit}
          onPress={setUnit}
          isDisabled={product.wasReceived}
          isLarge
        />
      </Field>
      <FormField
        control={control}
        name="price"
        label={`${t('lines.price')}, ${currency}`}
        hint={t('catalogue.priceHint')}
        inputMode="decimal"
        {...priceGuard}
      />
      {(!isBarcodeFixed || product.barcode !== null) && (
        <FormField
          control={control}
          name="barcode"
          label={t('catalogue.barcode')}
          readOnly={isBarcodeFixed}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </SheetBody>
  );
}
