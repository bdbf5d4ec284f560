import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useSyncNotices } from '@/hooks/useSyncNotices';

export function SyncNotices(): ReactElement[] {
  return useSyncNotices().map(({ id, tone, text, dismiss }) => (
    <Banner
      key={id}
      tone={tone}
      text={text}
      action={dismiss && { label: t('common.dismiss'), onPress: dismiss }}
    />
  ));
}
