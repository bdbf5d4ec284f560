import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import type { QueuedTap } from '@/hooks/useOwnShifts';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import { getRefusalMessage } from '@/utils/error-message';

export function QueuedTaps({ taps }: { taps: QueuedTap[] }): ReactElement[] {
  const { formatRecentTime } = useTeamFormat();
  return taps.map(({ clientId, kind, at, refusal, dismiss }) => {
    const tap = t(`shift.taps.${kind}`, { time: formatRecentTime(at) });
    return refusal ? (
      <Banner
        key={clientId}
        tone="danger"
        text={t('shift.tapRefused', { tap, reason: getRefusalMessage(refusal) })}
        action={{ label: t('common.dismiss'), onPress: dismiss }}
      />
    ) : (
      <Banner
        key={clientId}
        tone="warning"
        icon="cloud-upload"
        text={t('shift.tapPending', { tap })}
      />
    );
  });
}
