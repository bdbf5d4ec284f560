import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/styles/colors';
import { fontSizes, radii, sizes, spacing } from '@/styles/tokens';

import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  detail?: string;
  /** A number. It moves below the title when both do not fit. */
  value?: string;
  /** Shown beside the title, in place of a value. */
  status?: BadgeProps;
  badges?: (BadgeProps | false)[];
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  trailingIcon?: IconName | null;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  value,
  status,
  badges = [],
  icon,
  tone,
  leading,
  trailing,
  onPress,
  trailingIcon = onPress && !value && !status ? 'chevron-forward' : null,
}: ListRowProps): ReactElement {
  const visibleBadges = badges.filter((badge) => badge !== false);
  return (
    <Card onPress={onPress} style={styles.row}>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <Column fill gap="xs">
        <Row wrap align="flex-start" style={styles.titleRow}>
          <Text weight="semibold" style={styles.title}>
            {title}
          </Text>
          {value ? (
            <Text weight="semibold" align="right" isNumeric style={styles.value}>
              {value}
            </Text>
          ) : null}
          {status && <Badge {...status} />}
        </Row>
        {detail ? (
          <Text size="detail" color="muted">
            {detail}
          </Text>
        ) : null}
        {visibleBadges.length > 0 && (
          <Row wrap gap="xs">
            {visibleBadges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        )}
      </Column>
      {trailing}
      {trailingIcon && <Icon name={trailingIcon} size={fontSizes.large} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.largeTarget,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  titleRow: { rowGap: 0, justifyContent: 'flex-end' },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 120, minWidth: 0 },
  value: { flexShrink: 1 },
});
