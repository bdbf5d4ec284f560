import type { ProductSummary } from '@tallybay/domain';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import { Button, Sheet, Text } from '@/components/ui';
import { useCallable } from '@/hooks/queries/useCallable';
import { showFailureToast } from '@/utils/feedback';
import { formatUnitQuantity } from '@/utils/format';

import { ProductForm, type ProductFields } from './ProductForm';

interface ProductEditorProps {
  product?: ProductSummary;
  initialName?: string;
  onSaved: (product: ProductFields & { id: string }) => void;
}

/** A manager's form for a new or existing product. It needs a connection. */
export function ProductEditor({ product, initialName, onSaved }: ProductEditorProps): ReactElement {
  const [productId] = useState(() => product?.id ?? randomUUID());
  const saving = useCallable('saveProduct');
  const saveProduct = (fields: ProductFields & { archived?: boolean }): void =>
    saving.mutate(
      { ...fields, productId },
      { onSuccess: () => onSaved({ ...fields, id: productId }) },
    );

  return (
    <ProductForm
      product={product ?? { name: initialName }}
      isSaving={saving.isPending}
      notice={
        product && (
          <Text color="secondaryText">
            {t('catalogue.stockHint', {
              quantity: formatUnitQuantity(product.stock, product.unit),
            })}
          </Text>
        )
      }
      secondaryAction={
        product && (
          <Button
            fill
            variant="tinted"
            label={t(product.archived ? 'catalogue.restore' : 'catalogue.archive')}
            isDisabled={saving.isPending}
            onPress={() => saveProduct({ ...product, archived: !product.archived })}
          />
        )
      }
      onStrayScan={() => showFailureToast(t('catalogue.scanInBarcodeField'))}
      onSave={saveProduct}
    />
  );
}

export function ProductSheet({
  product,
  onClose,
}: {
  product?: ProductSummary;
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet title={t(product ? 'catalogue.editProduct' : 'catalogue.newProduct')} onClose={onClose}>
      <ProductEditor product={product} onSaved={onClose} />
    </Sheet>
  );
}
