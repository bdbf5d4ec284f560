import type { DraftFork } from '@tallybay/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';

export function ForkBanner({ fork: { noteId, cause } }: { fork: DraftFork }): ReactElement {
  const action = {
    label: t('editor.openOriginal'),
    onPress: () => router.push(`/notes/${noteId}`),
  };
  return (
    <Banner
      isLarge
      tone="warning"
      text={t(`editor.forks.${cause}`)}
      action={cause === 'draft_discarded' ? undefined : action}
    />
  );
}
