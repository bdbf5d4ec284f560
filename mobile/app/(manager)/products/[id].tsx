import { router, useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import { ProductSheet } from '@/components/screens/catalogue/ProductEditor';
import {
  DetailGroup,
  DetailHeader,
  ListRow,
  PagedList,
  PlaceholderScreen,
  Screen,
  SectionTitle,
} from '@/components/ui';
import { useProductReceipts } from '@/hooks/queries/useNotes';
import { useRecord } from '@/hooks/queries/useTeamQuery';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import { formatUnitQuantity, joinDetails } from '@/utils/format';

export default function ProductReceiptsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { formatMoney, formatLine, formatRecentTime } = useTeamFormat();
  const source = useRecord('products', id);
  const receipts = useProductReceipts(id);
  const [isEditing, setIsEditing] = useState(false);
  const product = source.data;
  if (!product) return <PlaceholderScreen title={t('catalogue.product')} source={source} />;

  return (
    <Screen
      header={
        <DetailHeader
          title={product.name}
          actions={[
            {
              icon: 'create-outline',
              label: t('catalogue.editProduct'),
              onPress: () => setIsEditing(true),
            },
          ]}
        />
      }
    >
      <PagedList
        source={receipts}
        empty={{
          icon: 'cube-outline',
          title: t('figures.noReceiptsTitle'),
          text: t('figures.noStockText'),
        }}
        renderItem={(receipt) => (
          <ListRow
            title={receipt.supplierName}
            value={receipt.lines.map((line) => formatLine(line, product.unit)).join('\n')}
            detail={joinDetails(
              t('note.number', { number: receipt.number }),
              formatRecentTime(receipt.listedAt),
            )}
            onPress={() => router.navigate(`/notes/${receipt.id}`)}
          />
        )}
        header={
          <>
            <DetailGroup
              details={[
                {
                  label: t('figures.inStock'),
                  value: formatUnitQuantity(product.stock, product.unit),
                },
                {
                  label: t('figures.cataloguePrice'),
                  value: formatMoney(product.price),
                  onPress: () => setIsEditing(true),
                },
                { label: t('dashboard.stockValue'), value: formatMoney(product.stockValue) },
              ]}
            />
            <SectionTitle title={t('figures.receipts')} />
          </>
        }
      />
      {isEditing && <ProductSheet product={product} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
