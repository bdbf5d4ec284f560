import { createLine, type Line, type Order, type ProductSummary } from '@tallybay/domain';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import {
  Button,
  Column,
  DetailHeader,
  FormDateTimeField,
  FormField,
  LeaveGuard,
  Row,
  Screen,
  SelectField,
  Sheet,
} from '@/components/ui';
import { useSuppliers } from '@/hooks/queries/useCatalogue';
import { useOrderEditor } from '@/hooks/useOrderEditor';

import { ProductEditor } from '../catalogue/ProductEditor';
import { ProductPicker } from '../catalogue/ProductPicker';
import { LineForm } from '../lines/LineForm';
import { LineList } from '../lines/LineList';
import { LinesTotal } from '../lines/LinesTotal';
import { SupplierSheet } from '../suppliers/SupplierSheet';

type OrderSheet =
  | { kind: 'line'; line: Line; focusedField: 'qty' | 'price' }
  | { kind: 'pickProduct' }
  | { kind: 'newProduct'; name: string };

const TITLE_KEYS = {
  line: 'lines.edit',
  pickProduct: 'catalogue.addProduct',
  newProduct: 'catalogue.newProduct',
} as const;

export function OrderEditor({ order }: { order?: Order }): ReactElement {
  const { control, lines, editing, hasUnsavedChanges, isSaving, saveOrder } = useOrderEditor(order);
  const { field: supplierField, fieldState: supplierState } = useController({
    control,
    name: 'supplierId',
  });
  const suppliers = useSuppliers().data;
  const [sheet, setSheet] = useState<OrderSheet | null>(null);
  const [isAddingSupplier, setIsAddingSupplier] = useState(false);
  const closeSheet = (): void => setSheet(null);
  const addProduct = (product: Pick<ProductSummary, 'id' | 'price'>): void => {
    const line = editing.actions.addProduct(product, null);
    if (line) setSheet({ kind: 'line', line: createLine(line), focusedField: 'qty' });
  };

  const footer = (
    <>
      <LinesTotal lines={lines} />
      <Row align="stretch">
        <Button
          fill
          variant="tinted"
          label={t('catalogue.addProduct')}
          onPress={() => setSheet({ kind: 'pickProduct' })}
        />
        <Button
          fill
          label={t('orders.save')}
          isLoading={isSaving}
          isDisabled={lines.length === 0}
          onPress={saveOrder}
        />
      </Row>
    </>
  );
  const orderFields = (
    <>
      <SelectField
        label={t('suppliers.supplier')}
        options={suppliers ?? []}
        value={supplierField.value}
        onChange={supplierField.onChange}
        error={supplierState.error?.message}
        isDisabled={order?.wasDelivered}
      />
      {suppliers?.length === 0 && (
        <Button
          variant="tinted"
          label={t('suppliers.add')}
          onPress={() => setIsAddingSupplier(true)}
        />
      )}
      <Row align="flex-start">
        <Column fill>
          <FormField
            control={control}
            name="number"
            label={t('orders.number')}
            autoCorrect={false}
          />
        </Column>
        <Column fill>
          <FormDateTimeField control={control} name="date" mode="date" label={t('common.date')} />
        </Column>
      </Row>
    </>
  );

  return (
    <Screen
      header={<DetailHeader title={t(order ? 'orders.edit' : 'orders.new')} />}
      footer={footer}
    >
      <LineList
        lines={lines}
        editing={editing}
        isLocked={isSaving}
        header={orderFields}
        emptyText={t('orders.noLines')}
        onOpenLine={(line, focusedField) => setSheet({ kind: 'line', line, focusedField })}
      />
      {sheet && (
        <Sheet
          title={t(TITLE_KEYS[sheet.kind])}
          isTall={sheet.kind === 'pickProduct'}
          onClose={closeSheet}
        >
          {sheet.kind === 'line' && (
            <LineForm
              line={sheet.line}
              focusedField={sheet.focusedField}
              actions={editing.actions}
              onDone={closeSheet}
            />
          )}
          {sheet.kind === 'pickProduct' && (
            <ProductPicker
              filter="active"
              onPick={addProduct}
              onCreate={(name) => setSheet({ kind: 'newProduct', name })}
            />
          )}
          {sheet.kind === 'newProduct' && (
            <ProductEditor initialName={sheet.name} onSaved={addProduct} />
          )}
        </Sheet>
      )}
      {isAddingSupplier && <SupplierSheet onClose={() => setIsAddingSupplier(false)} />}
      <LeaveGuard isDirty={hasUnsavedChanges} />
    </Screen>
  );
}
