import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { DetailGroup, SectionTitle, type IconName } from '@/components/ui';
import type { AttentionItem } from '@/hooks/useDashboard';

const KIND_ICONS: Record<AttentionItem['kind'], IconName> = {
  discrepancies: 'git-compare-outline',
  oldDrafts: 'document-outline',
  partialOrders: 'clipboard-outline',
  unpricedStock: 'pricetag-outline',
  longShifts: 'alarm-outline',
  awaitedEnds: 'hourglass-outline',
};

export function AttentionSection({ items }: { items: AttentionItem[] }): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('attention.title')} />
      <DetailGroup
        details={items.map(({ kind, countText }) => ({
          icon: KIND_ICONS[kind],
          label: t(`attention.kinds.${kind}`),
          badge: { label: countText, tone: 'warning' },
          onPress: () => router.navigate(`/attention/${kind}`),
        }))}
      />
    </>
  );
}
