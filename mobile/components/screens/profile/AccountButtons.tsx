import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Button, ConfirmButton } from '@/components/ui';
import { useAccountActions, useDeparture } from '@/hooks/useAccountActions';

function describeDeparture(text: string, hasUnsentWork: boolean): string {
  return hasUnsentWork ? `${text}\n\n${t('profile.unsentWillBeLost')}` : text;
}

export function SignOutButton(): ReactElement {
  const { hasUnsentWork, signOut } = useAccountActions();
  const buttonProps = {
    variant: 'tinted',
    tone: 'danger',
    icon: 'log-out-outline',
    label: t('profile.signOut'),
  } as const;
  return hasUnsentWork ? (
    <ConfirmButton
      {...buttonProps}
      title={t('profile.unsentTitle')}
      text={t('profile.unsentText')}
      onConfirm={signOut}
    />
  ) : (
    <Button {...buttonProps} onPress={signOut} />
  );
}

export function LeaveTeamButton({ teamName }: { teamName: string }): ReactElement {
  const { hasUnsentWork } = useAccountActions();
  const leaving = useDeparture('leaveTeam');
  return (
    <ConfirmButton
      variant="plain"
      tone="danger"
      label={t('profile.leaveTeam')}
      title={t('profile.leaveTitle', { name: teamName })}
      text={describeDeparture(t('profile.leaveText'), hasUnsentWork)}
      isLoading={leaving.isPending}
      onConfirm={() => leaving.mutate({})}
    />
  );
}

export function DeleteAccountButton(): ReactElement {
  const { hasUnsentWork, isDeletingAccount, deleteAccount } = useAccountActions();
  return (
    <ConfirmButton
      variant="plain"
      tone="danger"
      label={t('profile.deleteAccount')}
      title={t('profile.deleteAccountTitle')}
      text={describeDeparture(t('profile.deleteAccountText'), hasUnsentWork)}
      isLoading={isDeletingAccount}
      onConfirm={deleteAccount}
    />
  );
}
