import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';

import { Card, Column, PagedList, Row, Text } from '@/components/ui';
import { useSupplier } from '@/hooks/queries/useCatalogue';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import { useSupplierComparison, type MonthComparison } from '@/hooks/useTrends';
import { formatMonth } from '@/utils/format';

function ComparisonCard({
  title,
  months,
  onPress,
}: {
  title: string;
  months: MonthComparison;
  onPress?: () => void;
}): ReactElement {
  const { formatMoney } = useTeamFormat();
  return (
    <Card onPress={onPress}>
      <Text weight="bold" color={onPress ? 'primary' : 'text'}>
        {title}
      </Text>
      <Row align="flex-start">
        {months.map(({ month, value, notes, discrepancies }) => (
          <Column key={month} fill>
            <Text size="caption" color="muted">
              {formatMonth(month)}
            </Text>
            <Text size="detail" weight="bold" isNumeric>
              {formatMoney(value)}
            </Text>
            <Text size="caption" color="secondaryText">
              {t('figures.noteCount', { count: notes })}
            </Text>
            <Text size="caption" color={discrepancies > 0 ? 'warning' : 'secondaryText'}>
              {t('figures.discrepancyCount', { total: discrepancies })}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

function SupplierCard({ id, months }: { id: string; months: MonthComparison }): ReactElement {
  return (
    <ComparisonCard
      title={useSupplier(id)?.name ?? t('suppliers.supplier')}
      months={months}
      onPress={() => router.navigate(`/suppliers/${id}`)}
    />
  );
}

export function SupplierComparison({ header }: { header: ReactNode }): ReactElement {
  const { suppliers, totals } = useSupplierComparison();
  return (
    <PagedList
      source={suppliers}
      renderItem={(supplier) => <SupplierCard {...supplier} />}
      empty={{
        icon: 'business-outline',
        title: t('suppliers.noDeliveriesTitle'),
        text: t('figures.noRecentDeliveries'),
      }}
      header={
        <>
          {header}
          {suppliers.data && <ComparisonCard title={t('figures.allSuppliers')} months={totals} />}
        </>
      }
    />
  );
}
