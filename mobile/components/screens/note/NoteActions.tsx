import { zodResolver } from '@hookform/resolvers/zod';
import { commentSchema, type PostedNote } from '@tallybay/domain';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormField, Sheet, SheetBody, Text } from '@/components/ui';
import { useCallable } from '@/hooks/queries/useCallable';
import { useHasAccess } from '@/hooks/useAccount';
import { useNoteStarter } from '@/hooks/useDrafts';

function CancelSheet({ noteId, onClose }: { noteId: string; onClose: () => void }): ReactElement {
  const cancellation = useCallable('cancelNote', onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ reason: commentSchema })),
    defaultValues: { reason: '' },
  });
  const submitForm = handleSubmit(({ reason }) => cancellation.mutate({ noteId, reason }));
  return (
    <Sheet title={t('note.cancelTitle')} onClose={onClose}>
      <SheetBody
        isDirty={formState.isDirty}
        actions={
          <Button
            fill
            tone="danger"
            label={t('note.cancel')}
            isLoading={cancellation.isPending}
            onPress={submitForm}
          />
        }
      >
        <Text color="secondaryText">{t('note.cancelText')}</Text>
        <FormField
          control={control}
          name="reason"
          label={t('note.cancelReason')}
          hint={t('common.optional')}
        />
      </SheetBody>
    </Sheet>
  );
}

export function NoteActions({ note }: { note: PostedNote }): ReactElement | null {
  const isManager = useHasAccess('manager');
  const { startNote } = useNoteStarter('replace');
  const [isCancelling, setIsCancelling] = useState(false);
  if (note.status === 'cancelled') {
    return (
      <Button
        icon="copy-outline"
        label={t('note.copyToDraft')}
        onPress={() => startNote({ ...note, forkedFrom: null })}
      />
    );
  }
  if (!isManager) return null;
  return (
    <>
      <Button
        variant="tinted"
        tone="danger"
        label={t('note.cancel')}
        onPress={() => setIsCancelling(true)}
      />
      {isCancelling && <CancelSheet noteId={note.id} onClose={() => setIsCancelling(false)} />}
    </>
  );
}
