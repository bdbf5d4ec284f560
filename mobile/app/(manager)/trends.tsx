import { router, useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { DailyChart } from '@/components/screens/figures/DailyChart';
import { SupplierComparison } from '@/components/screens/figures/SupplierComparison';
import { Chips, DetailHeader, Screen } from '@/components/ui';

const VIEWS = ['byDay', 'bySupplier'] as const;

export default function TrendsRoute(): ReactElement {
  const view = useLocalSearchParams().view === 'bySupplier' ? 'bySupplier' : 'byDay';
  const viewChips = (
    <Chips
      label={t('figures.trends')}
      options={VIEWS}
      getOptionLabel={(option) => t(`figures.${option}`)}
      selected={view}
      onPress={(option) => router.setParams({ view: option })}
    />
  );
  return (
    <Screen header={<DetailHeader title={t('figures.trends')} />}>
      {view === 'byDay' ? (
        <DailyChart header={viewChips} />
      ) : (
        <SupplierComparison header={viewChips} />
      )}
    </Screen>
  );
}
