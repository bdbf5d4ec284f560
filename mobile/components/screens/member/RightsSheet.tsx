import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import { Button, Sheet, SheetBody } from '@/components/ui';
import { useCallable } from '@/hooks/queries/useCallable';

import { RightsFields, type Rights } from '../team/RightsFields';

interface RightsSheetProps {
  memberId: string;
  initialRights: Rights;
  onClose: () => void;
}

export function RightsSheet({ memberId, initialRights, onClose }: RightsSheetProps): ReactElement {
  const [rights, setRights] = useState(initialRights);
  const update = useCallable('updateMember', onClose);
  return (
    <Sheet title={t('member.rights')} onClose={onClose}>
      <SheetBody
        actions={
          <Button
            fill
            label={t('common.save')}
            isLoading={update.isPending}
            onPress={() => update.mutate({ memberId, ...rights })}
          />
        }
      >
        <RightsFields rights={rights} onChange={setRights} />
      </SheetBody>
    </Sheet>
  );
}
