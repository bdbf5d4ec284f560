import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { MessageScreen } from '@/components/screens/system/MessageScreen';

export default function NotFoundRoute(): ReactElement {
  return (
    <MessageScreen
      icon="help"
      title={t('system.notFoundTitle')}
      text={t('system.notFoundText')}
      action={{ label: t('system.goHome'), onPress: () => router.replace('/') }}
    />
  );
}
