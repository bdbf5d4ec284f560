import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Button, SheetBody, Text } from '@/components/ui';

export function FillQuestion({
  onAnswer,
}: {
  onAnswer: (options: { keepCounts: boolean }) => void;
}): ReactElement {
  return (
    <SheetBody
      actions={
        <>
          <Button
            fill
            isLarge
            variant="tinted"
            label={t('editor.raiseCounts')}
            onPress={() => onAnswer({ keepCounts: false })}
          />
          <Button
            fill
            isLarge
            label={t('editor.keepCounts')}
            onPress={() => onAnswer({ keepCounts: true })}
          />
        </>
      }
    >
      <Text color="secondaryText">{t('editor.fillText')}</Text>
    </SheetBody>
  );
}
