import type { Invite } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Card, Column, ConfirmButton, IconButton, Row, Text } from '@/components/ui';
import { useCallable } from '@/hooks/queries/useCallable';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import { joinDetails } from '@/utils/format';

interface InviteCardProps {
  invite: Invite;
  onCopy: (code: string) => void;
  onShare: (code: string) => void;
}

export function InviteCard({ invite, onCopy, onShare }: InviteCardProps): ReactElement {
  const { code, role, canReceive, expiresAt } = invite;
  const { formatRecentTime } = useTeamFormat();
  const revocation = useCallable('revokeInvite');
  return (
    <Card>
      <Row>
        <Column fill>
          <Text size="heading" weight="bold" selectable testID="invite-code">
            {code}
          </Text>
        </Column>
        <IconButton
          icon="copy-outline"
          background="primaryTint"
          label={t('invites.copy')}
          onPress={() => onCopy(code)}
        />
        <IconButton
          icon="share-outline"
          background="primaryTint"
          label={t('invites.share')}
          onPress={() => onShare(code)}
        />
      </Row>
      <Row>
        <Column fill>
          <Text size="detail" color="muted">
            {joinDetails(t(`team.roles.${role}`), canReceive && t('team.canReceive'))}
          </Text>
          <Text size="detail" color="muted">
            {t('invites.validUntil', { time: formatRecentTime(expiresAt) })}
          </Text>
        </Column>
        <ConfirmButton
          variant="plain"
          tone="danger"
          label={t('invites.revoke')}
          title={t('invites.revokeTitle', { code })}
          text={t('invites.revokeText')}
          isLoading={revocation.isPending}
          onConfirm={() => revocation.mutate({ code })}
        />
      </Row>
    </Card>
  );
}
