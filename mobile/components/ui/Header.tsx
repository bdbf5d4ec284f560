import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/styles/colors';
import { centeredColumn, sizes, spacing } from '@/styles/tokens';
import { navigateBack } from '@/utils/navigation';

import { Badge } from './Badge';
import { IconButton, type Action } from './Button';
import type { IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function HeaderSurface({ children }: { children: ReactNode }): ReactElement {
  const surfaceStyle = { backgroundColor: useColors().header, paddingTop: useSafeAreaInsets().top };
  return (
    <View style={surfaceStyle}>
      <View style={centeredColumn}>{children}</View>
    </View>
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: (Action & { icon: IconName })[];
}

function HeaderActions({ actions = [] }: Pick<HeaderProps, 'actions'>): ReactElement[] {
  return actions.map((action) => (
    <IconButton key={action.icon} color="onHeader" isLarge {...action} />
  ));
}

export function TabHeader({
  leadIn,
  title,
  subtitle,
  status,
  actions,
}: HeaderProps & { leadIn: string; status?: string }): ReactElement {
  return (
    <HeaderSurface>
      <Row style={[styles.tabHeader, actions && styles.withActions]}>
        <Column fill>
          <Text color="onHeader" numberOfLines={1}>
            {leadIn}
          </Text>
          <Text size="title" weight="bold" color="onHeader" role="heading" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text size="caption" color="onHeader">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {status ? <Badge tone="onHeader" label={status} /> : null}
        <HeaderActions actions={actions} />
      </Row>
    </HeaderSurface>
  );
}

export function DetailHeader({ title, subtitle, actions }: HeaderProps): ReactElement {
  return (
    <HeaderSurface>
      <Row style={[styles.detailHeader, actions && styles.withActions]}>
        <IconButton
          icon="chevron-back"
          color="onHeader"
          isLarge
          label={t('common.back')}
          onPress={navigateBack}
        />
        <Column fill>
          <Text
            size="large"
            weight="bold"
            color="onHeader"
            role="heading"
            numberOfLines={subtitle ? 1 : 2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text size="caption" color="onHeader" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <HeaderActions actions={actions} />
      </Row>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  tabHeader: { paddingLeft: spacing.lg, paddingRight: spacing.lg, paddingVertical: spacing.md },
  detailHeader: { minHeight: sizes.largeTarget, paddingRight: spacing.lg, gap: 0 },
  withActions: { paddingRight: 0 },
});
