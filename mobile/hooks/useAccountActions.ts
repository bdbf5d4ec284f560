import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { updateOwnContact } from '@/services/member.service';
import { signOutUser } from '@/services/sign-in.service';
import { useOutboxStore } from '@/store/outbox/outbox.store';
import { getUserDataKeyPrefix } from '@/store/storage-keys';
import { removeKeys } from '@/store/storage.store';
import { showErrorToast } from '@/utils/feedback';

import { useCallable } from './queries/useCallable';
import { useAccount, useMemberAccount } from './useAccount';

interface AccountActions {
  hasUnsentWork: boolean;
  isDeletingAccount: boolean;
  signOut(): void;
  deleteAccount(): void;
}

function signOut(): void {
  signOutUser().catch(showErrorToast);
}

/** A callable by which the user ends their membership. It also erases their work from the phone. */
export function useDeparture<Name extends 'leaveTeam' | 'deleteAccount' | 'deleteTeam'>(
  name: Name,
  onSuccess?: () => void,
): ReturnType<typeof useCallable<Name>> {
  const account = useAccount();
  return useCallable(name, () => {
    if ('userId' in account) void removeKeys(getUserDataKeyPrefix(account.userId));
    onSuccess?.();
  });
}

export function useAccountActions(): AccountActions {
  const deletion = useDeparture('deleteAccount', signOut);
  return {
    hasUnsentWork: useOutboxStore(({ entries }) => entries.length > 0),
    isDeletingAccount: deletion.isPending,
    signOut,
    deleteAccount: () => deletion.mutate({}),
  };
}

export function useContactUpdate(
  onSuccess: () => void,
): UseMutationResult<void, unknown, { name: string; phone: string | null }> {
  const { member } = useMemberAccount();
  return useMutation({
    mutationFn: ({ name, phone }) => updateOwnContact(member, name, phone),
    onError: showErrorToast,
    onSuccess,
  });
}
