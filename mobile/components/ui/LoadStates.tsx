import { t } from 'i18next';
import type { ReactElement } from 'react';

import type { Loadable } from '@/hooks/queries/loadable';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import { getErrorMessage } from '@/utils/error-message';
import { NetworkError } from '@/utils/errors';

import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { DetailHeader } from './Header';
import { Skeleton } from './Motion';
import { Screen, ScrollBody } from './Screen';

interface LoadStateProps {
  source: Loadable<unknown>;
}

function getLoadErrorMessage(error: unknown): string {
  return error instanceof NetworkError ? t('errors.unreachable') : getErrorMessage(error);
}

function RetryBanner({ source, updatedAt }: LoadStateProps & { updatedAt: number }): ReactElement {
  const time = useTeamFormat().formatRecentTime(updatedAt);
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      text={`${getLoadErrorMessage(source.error)} ${t('common.lastUpdated', { time })}`}
      action={source.refresh && { label: t('common.retry'), onPress: source.refresh }}
    />
  );
}

/** Shown above cached data whose refresh failed. */
export function StaleBanner({ source }: LoadStateProps): ReactElement | null {
  const { data, error, updatedAt } = source;
  return data !== undefined && error && updatedAt ? (
    <RetryBanner source={source} updatedAt={updatedAt} />
  ) : null;
}

/** Shown in place of data that is loading, failed to load (`undefined`) or does not exist (`null`). */
export function LoadPlaceholder({
  source,
  rowHeight,
}: LoadStateProps & { rowHeight?: number }): ReactElement {
  if (source.error) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('errors.loadFailed')}
        text={getLoadErrorMessage(source.error)}
        action={source.refresh && { label: t('common.retry'), onPress: source.refresh }}
      />
    );
  }
  if (source.data === null)
    return (
      <EmptyState icon="help" title={t('system.notFoundTitle')} text={t('refusals.not_found')} />
    );
  return <Skeleton rowHeight={rowHeight} />;
}

export function PlaceholderScreen({
  title,
  source,
}: LoadStateProps & { title: string }): ReactElement {
  return (
    <Screen header={<DetailHeader title={title} />}>
      <ScrollBody>
        <LoadPlaceholder source={source} />
      </ScrollBody>
    </Screen>
  );
}
