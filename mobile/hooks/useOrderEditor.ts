import { zodResolver } from '@hookform/resolvers/zod';
import { orderFieldsSchema, type Line, type Order } from '@tallybay/domain';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import { navigateBack } from '@/utils/navigation';

import { useCallable } from './queries/useCallable';
import { useToday } from './useClock';
import { useLineEditing, type LineEditing, type UpdateLines } from './useLineEditing';

// Each line is validated as it is edited.
const orderFormSchema = orderFieldsSchema.extend({ lines: z.custom<Line[]>() });

interface OrderEditorState {
  control: Control<z.infer<typeof orderFormSchema>>;
  lines: Line[];
  editing: LineEditing;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  saveOrder(): void;
}

export function useOrderEditor(order: Order | undefined): OrderEditorState {
  const today = useToday();
  const [orderId] = useState(() => order?.id ?? randomUUID());
  const saving = useCallable('saveOrder');
  const { supplierId = '', number = '', date = today, lines = [] } = order ?? {};
  const { control, handleSubmit, formState, getValues, setValue } = useForm({
    resolver: zodResolver(orderFormSchema),
    defaultValues: { supplierId, number, date, lines },
  });
  const updateLines: UpdateLines = useCallback(
    (change) => setValue('lines', change(getValues('lines')), { shouldDirty: true }),
    [getValues, setValue],
  );

  // An effect, so that the guard against unsaved changes is off before the screen closes.
  useEffect(() => {
    if (saving.isSuccess) navigateBack();
  }, [saving.isSuccess]);

  return {
    control,
    lines: useWatch({ control, name: 'lines' }),
    editing: useLineEditing(updateLines),
    hasUnsavedChanges: formState.isDirty && !saving.isSuccess,
    isSaving: saving.isPending,
    saveOrder: handleSubmit((values) => saving.mutate({ ...values, orderId })),
  };
}
