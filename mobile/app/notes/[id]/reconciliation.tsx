import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { useCallback, type ReactElement } from 'react';

import { Reconciliation } from '@/components/screens/reconciliation/Reconciliation';
import { PlaceholderScreen } from '@/components/ui';
import { useOrder } from '@/hooks/queries/useCatalogue';
import { useNoteRoute } from '@/hooks/useNoteRoute';

export default function ReconciliationRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { draft } = useNoteRoute(id);
  const orderId = draft?.orderId ?? null;
  const order = useOrder(orderId);
  // Once the draft is posted there is nothing to reconcile, and its page shows the result.
  useFocusEffect(
    useCallback(() => {
      if (orderId === null) router.dismissTo(`/notes/${id}`);
    }, [orderId, id]),
  );
  if (draft && order.data) return <Reconciliation draft={draft} order={order.data} />;
  return (
    <PlaceholderScreen
      title={t('reconciliation.title')}
      source={orderId ? order : { data: undefined }}
    />
  );
}
