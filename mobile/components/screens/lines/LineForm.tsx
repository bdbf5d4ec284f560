import { zodResolver } from '@hookform/resolvers/zod';
import type { Line } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormField, SheetBody, Text } from '@/components/ui';
import { useProduct } from '@/hooks/queries/useCatalogue';
import { useMemberAccount } from '@/hooks/useAccount';
import type { LineActions } from '@/hooks/useLineEditing';
import {
  createPriceFieldSchema,
  formatNumberField,
  formatPriceField,
  quantityFieldSchema,
} from '@/utils/number-fields';

interface LineFormProps {
  line: Line;
  focusedField: 'qty' | 'price';
  actions: LineActions;
  onDone: () => void;
}

export function LineForm({ line, focusedField, actions, onDone }: LineFormProps): ReactElement {
  const { currency } = useMemberAccount().team;
  const product = useProduct(line.productId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({ qty: quantityFieldSchema, price: createPriceFieldSchema(currency) }),
    ),
    defaultValues: {
      qty: formatNumberField(line.qty),
      price: formatPriceField(line.price, currency),
    },
  });
  const submitForm = handleSubmit((changes) => actions.editLine(line, changes) && onDone());
  const removeLine = (): void => {
    actions.removeLine(line);
    onDone();
  };
  const numberInputProps = {
    control,
    inputMode: 'decimal',
    selectTextOnFocus: true,
    onSubmitEditing: () => submitForm(),
  } as const;

  return (
    <SheetBody
      isDirty={formState.isDirty}
      actions={
        <>
          <Button
            fill
            isLarge
            variant="tinted"
            tone="danger"
            label={t('lines.remove')}
            onPress={removeLine}
          />
          <Button fill isLarge label={t('common.save')} onPress={submitForm} />
        </>
      }
    >
      <Text weight="semibold">{product?.name ?? t('lines.unknownProduct')}</Text>
      <FormField
        {...numberInputProps}
        name="qty"
        label={
          product ? `${t('lines.quantity')}, ${t(`units.${product.unit}`)}` : t('lines.quantity')
        }
        autoFocus={focusedField === 'qty'}
      />
      <FormField
        {...numberInputProps}
        name="price"
        label={`${t('lines.price')}, ${currency}`}
        autoFocus={focusedField === 'price'}
      />
    </SheetBody>
  );
}
