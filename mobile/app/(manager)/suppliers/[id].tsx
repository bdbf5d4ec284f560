import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import { TotalsCard } from '@/components/screens/figures/TotalsCard';
import { NoteRow } from '@/components/screens/receiving/NoteRows';
import { SupplierSheet } from '@/components/screens/suppliers/SupplierSheet';
import { DetailGroup, DetailHeader, PagedList, Screen } from '@/components/ui';
import { useSupplier } from '@/hooks/queries/useCatalogue';
import { useSupplierHistory } from '@/hooks/useSupplierHistory';
import { formatMonth } from '@/utils/format';
import { openContactLink } from '@/utils/navigation';

export default function SupplierRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const supplier = useSupplier(id);
  const history = useSupplierHistory(id);
  const [isEditing, setIsEditing] = useState(false);
  const { name = t('suppliers.supplier'), taxId = null, phone = null } = supplier ?? {};
  const contactDetails = [
    taxId !== null && { label: t('suppliers.taxId'), value: taxId },
    phone !== null && {
      label: t('common.phone'),
      value: phone,
      onPress: () => openContactLink('tel', phone),
    },
  ];

  return (
    <Screen
      header={
        <DetailHeader
          title={name}
          subtitle={t('suppliers.history')}
          actions={
            supplier && [
              {
                icon: 'create-outline',
                label: t('suppliers.edit'),
                onPress: () => setIsEditing(true),
              },
            ]
          }
        />
      }
    >
      <PagedList
        source={history}
        renderItem={(item) =>
          'month' in item ? (
            <TotalsCard label={formatMonth(item.month)} totals={item} />
          ) : (
            <NoteRow note={item} />
          )
        }
        empty={{
          icon: 'document-text-outline',
          title: t('suppliers.noDeliveriesTitle'),
          text: t('suppliers.noDeliveriesText'),
        }}
        header={contactDetails.some(Boolean) && <DetailGroup details={contactDetails} />}
      />
      {isEditing && <SupplierSheet supplier={supplier} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
