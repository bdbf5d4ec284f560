import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Banner, Button } from '@/components/ui';
import { getErrorMessage } from '@/utils/error-message';
import { TimeoutError } from '@/utils/errors';

export interface RequestState {
  isPending: boolean;
  error: Error | null;
}

export function SubmitSection({
  label,
  request,
  onSubmit,
}: {
  label: string;
  request: RequestState;
  onSubmit: () => void;
}): ReactElement {
  const { error, isPending } = request;
  return (
    <>
      {error instanceof TimeoutError ? (
        <Banner
          tone="danger"
          text={t('signIn.timeout')}
          action={{ label: t('common.retry'), onPress: onSubmit }}
        />
      ) : (
        error && <Banner tone="danger" text={getErrorMessage(error)} />
      )}
      <Button label={label} isLoading={isPending} onPress={onSubmit} />
    </>
  );
}
