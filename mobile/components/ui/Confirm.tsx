import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import type { Tone } from '@/styles/colors';

import { Button, type ButtonProps } from './Button';
import { Sheet, SheetBody } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  text: string;
  confirmLabel: string;
  tone?: Tone;
  onConfirm: () => void;
}

export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  tone,
  onConfirm,
  onClose,
}: Question & { onClose: () => void }): ReactElement {
  const confirmAndClose = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetBody
        actions={
          <>
            <Button fill isLarge variant="tinted" label={t('common.notNow')} onPress={onClose} />
            <Button fill isLarge tone={tone} label={confirmLabel} onPress={confirmAndClose} />
          </>
        }
      >
        <Text color="secondaryText">{text}</Text>
      </SheetBody>
    </Sheet>
  );
}

type ConfirmButtonProps = Omit<ButtonProps, 'onPress'> & Omit<Question, 'confirmLabel'>;

export function ConfirmButton({
  title,
  text,
  onConfirm,
  ...buttonProps
}: ConfirmButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="tinted" {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmSheet
          title={title}
          text={text}
          confirmLabel={buttonProps.label}
          tone={buttonProps.tone}
          onConfirm={onConfirm}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Asks before the user leaves a screen with unsaved input. */
export function LeaveGuard({ isDirty }: { isDirty: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('common.leaveTitle')}
      text={t('common.unsavedChanges')}
      confirmLabel={t('common.discardChanges')}
      tone="danger"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
