import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Button, ConfirmSheet } from '@/components/ui';
import type { NotePosting } from '@/hooks/useNotePosting';

export function PostButton({
  posting,
  isDisabled,
}: {
  posting: NotePosting;
  isDisabled: boolean;
}): ReactElement {
  return (
    <>
      <Button
        fill
        isLarge
        label={t('editor.post')}
        isLoading={posting.isPosting}
        isDisabled={isDisabled}
        onPress={posting.requestPost}
      />
      {posting.question !== null && (
        <ConfirmSheet
          title={t('editor.postTitle')}
          text={posting.question}
          confirmLabel={t('editor.post')}
          onConfirm={posting.confirmPost}
          onClose={posting.dismissQuestion}
        />
      )}
    </>
  );
}
