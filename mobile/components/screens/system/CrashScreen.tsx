import type { ErrorBoundaryProps } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { MessageScreen } from './MessageScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <MessageScreen
      icon="bug-outline"
      title={t('system.crashTitle')}
      text={t('system.crashText')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
