import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import { Avatar, Button, ListRow, Sheet, SheetBody, SheetSearchList, Text } from '@/components/ui';
import { useCallable } from '@/hooks/queries/useCallable';
import { useTeamList, type MemberListItem } from '@/hooks/useTeamList';

export function TransferOwnershipSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { members, searchText, setSearchText } = useTeamList();
  const [newOwner, setNewOwner] = useState<MemberListItem | null>(null);
  const transfer = useCallable('transferOwnership', onClose);
  return (
    <Sheet title={t('profile.transferOwnership')} isTall={!newOwner} onClose={onClose}>
      {newOwner ? (
        <SheetBody
          actions={
            <Button
              fill
              tone="danger"
              label={t('profile.makeOwner')}
              isLoading={transfer.isPending}
              onPress={() => transfer.mutate({ memberId: newOwner.id })}
            />
          }
        >
          <Text color="secondaryText">{t('profile.transferText', { name: newOwner.name })}</Text>
        </SheetBody>
      ) : (
        <SheetSearchList
          searchLabel={t('team.search')}
          searchText={searchText}
          onSearchTextChange={setSearchText}
          source={{ ...members, data: members.data?.filter(({ role }) => role !== 'owner') }}
          renderItem={(member) => (
            <ListRow
              leading={<Avatar name={member.name} />}
              title={member.name}
              detail={t(`team.roles.${member.role}`)}
              onPress={() => setNewOwner(member)}
            />
          )}
        />
      )}
    </Sheet>
  );
}
