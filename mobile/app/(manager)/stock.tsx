import { STOCK_FIGURES_ID, queries } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { StockUnitsCard, StockValueCard } from '@/components/screens/figures/StockCards';
import { StockRow } from '@/components/screens/figures/StockRow';
import { DetailHeader, PagedList, Row, Screen } from '@/components/ui';
import { combineLoadStates } from '@/hooks/queries/loadable';
import { usePagedRecords, useRecord } from '@/hooks/queries/useTeamQuery';

export default function StockRoute(): ReactElement {
  const products = usePagedRecords(queries.selectProductsInStock());
  const stock = useRecord('figures', STOCK_FIGURES_ID);
  return (
    <Screen
      header={<DetailHeader title={t('figures.stock')} subtitle={t('figures.largestFirst')} />}
    >
      <PagedList
        source={{ ...products, ...combineLoadStates(products, stock) }}
        renderItem={(product) => <StockRow product={product} />}
        empty={{
          icon: 'cube-outline',
          title: t('figures.noStockTitle'),
          text: t('figures.noStockText'),
        }}
        header={
          stock.data && (
            <Row align="stretch">
              <StockUnitsCard stock={stock.data} />
              <StockValueCard stock={stock.data} />
            </Row>
          )
        }
      />
    </Screen>
  );
}
