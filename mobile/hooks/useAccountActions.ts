import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { updateOwnContact } from '@/services/member.service';
import { signOutUser } from '@/services/sign-in.service';
import { useOutboxStore } from '@/store/outbox/outbox.store';
import { showErrorToast } from '@/utils/feedback';

import { useCallable } from './queries/useCallable';
import { useMemberAccount } from './useAccount';

interface AccountActions {
  hasUnsentWork: boolean;
  isDeletingAccount: boolean;
  signOut(): void;
  deleteAccount(): void;
}

function signOut(): void {
  signOutUser().catch(showErrorToast);
}

export function useAccountActions(): AccountActions {
  const deletion = useCallable('deleteAccount', signOut);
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
