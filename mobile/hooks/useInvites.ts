import { queries, type Invite } from '@tallybay/domain';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useState } from 'react';
import { Share } from 'react-native';

import { showFailureToast, showSuccessToast } from '@/utils/feedback';

import type { ListSource } from './queries/loadable';
import { useCallable } from './queries/useCallable';
import { usePagedRecords } from './queries/useTeamQuery';
import { useMemberAccount } from './useAccount';

type InviteRights = Pick<Invite, 'role' | 'canReceive'>;

interface Invites {
  invites: ListSource<Invite & { id: string }>;
  rights: InviteRights;
  setRights(rights: InviteRights): void;
  isCreating: boolean;
  createInvite(): void;
  copyCode(code: string): Promise<void>;
  shareCode(code: string): Promise<void>;
}

async function copyCode(code: string): Promise<void> {
  if (await Clipboard.setStringAsync(code)) showSuccessToast(t('invites.copied'));
  else showFailureToast(t('invites.copyFailed'));
}

export function useInvites(): Invites {
  const { team } = useMemberAccount();
  const [openedAt] = useState(Date.now);
  // The request id survives a failure, so that a retry cannot create a second invite.
  const createRequest = (rights: InviteRights): InviteRights & { requestId: string } => ({
    ...rights,
    requestId: randomUUID(),
  });
  const [request, setRequest] = useState(() =>
    createRequest({ role: 'employee', canReceive: false }),
  );
  const creation = useCallable('createInvite', () => setRequest(createRequest));

  return {
    invites: usePagedRecords(queries.selectUsableInvites(team.id, openedAt), {
      key: ['invites'],
      summarize: (invite) => ({ ...invite, id: invite.code }),
    }),
    rights: request,
    setRights: (rights) => setRequest(createRequest(rights)),
    isCreating: creation.isPending,
    createInvite: () => creation.mutate(request),
    copyCode,
    async shareCode(code) {
      // A desktop browser has no share sheet.
      await Share.share({ message: t('invites.message', { team: team.name, code }) }).catch(() =>
        copyCode(code),
      );
    },
  };
}
