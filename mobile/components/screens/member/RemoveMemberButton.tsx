import type { Member } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { ConfirmButton } from '@/components/ui';
import { useCallable } from '@/hooks/queries/useCallable';
import { useMemberAccount } from '@/hooks/useAccount';

export function RemoveMemberButton({ member }: { member: Member }): ReactElement | null {
  const viewer = useMemberAccount().member;
  const removal = useCallable('removeMember');
  if (!member.active || member.role === 'owner' || member.id === viewer.id) return null;
  return (
    <ConfirmButton
      tone="danger"
      label={t('member.remove')}
      title={t('member.removeTitle', { name: member.name })}
      text={t('member.removeText')}
      isLoading={removal.isPending}
      onConfirm={() => removal.mutate({ memberId: member.id })}
    />
  );
}
