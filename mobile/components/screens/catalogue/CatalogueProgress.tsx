import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useCatalogueDownload } from '@/hooks/queries/useCatalogue';
import { formatNumber } from '@/utils/format';

export function CatalogueProgress(): ReactElement | null {
  const download = useCatalogueDownload();
  if (!download) return null;
  return (
    <Banner
      tone="primary"
      icon="cloud-download"
      text={t('catalogue.downloading', {
        loaded: formatNumber(download.loadedCount),
        total: formatNumber(download.totalCount),
      })}
    />
  );
}
