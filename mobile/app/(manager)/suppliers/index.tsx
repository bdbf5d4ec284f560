import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { SupplierList } from '@/components/screens/suppliers/SupplierList';
import { DetailHeader, Screen } from '@/components/ui';

export default function SuppliersRoute(): ReactElement {
  return (
    <Screen header={<DetailHeader title={t('suppliers.title')} />}>
      <SupplierList onPick={({ id }) => router.navigate(`/suppliers/${id}`)} />
    </Screen>
  );
}
