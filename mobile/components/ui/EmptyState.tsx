import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

const CIRCLE_SIZE = 64;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  text: string;
  action?: ButtonProps;
}

export function getNoMatchesState(): EmptyStateProps {
  return { icon: 'search', title: t('common.nothingFound'), text: t('common.nothingFoundText') };
}

export function EmptyState({ icon, title, text, action }: EmptyStateProps): ReactElement {
  const backgroundColor = useColors().hairline;
  return (
    <Column gap="md" style={styles.container}>
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon name={icon} color="secondaryText" size={CIRCLE_SIZE / 2} />
      </View>
      <Column gap="xs">
        <Text size="large" weight="semibold" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {text}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radii.pill,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
