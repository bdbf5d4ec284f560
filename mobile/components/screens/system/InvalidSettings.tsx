import { t } from 'i18next';
import type { ReactElement } from 'react';

import { MessageScreen } from './MessageScreen';

export function InvalidSettings({ settingNames }: { settingNames: string[] }): ReactElement {
  return (
    <MessageScreen
      icon="construct-outline"
      title={t('system.settingsTitle')}
      text={t('system.settingsText', { names: settingNames.join(', ') })}
    />
  );
}
