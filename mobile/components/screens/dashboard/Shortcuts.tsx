import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, IconTile, Row, Text } from '@/components/ui';
import { radii, spacing } from '@/styles/tokens';

const ICON_TILE_SIZE = 40;
const SHORTCUTS = [
  { path: '/products', labelKey: 'catalogue.title', icon: 'pricetags', tone: 'primary' },
  { path: '/suppliers', labelKey: 'suppliers.title', icon: 'business', tone: 'success' },
  { path: '/orders', labelKey: 'orders.title', icon: 'clipboard', tone: 'warning' },
] as const;

export function Shortcuts(): ReactElement {
  return (
    <Row align="stretch">
      {SHORTCUTS.map(({ path, labelKey, icon, tone }) => (
        <Card key={path} onPress={() => router.navigate(path)} style={styles.shortcut}>
          <IconTile name={icon} tone={tone} size={ICON_TILE_SIZE} />
          <Text size="caption" weight="semibold" align="center">
            {t(labelKey)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    gap: spacing.xs,
    borderRadius: radii.control,
  },
});
