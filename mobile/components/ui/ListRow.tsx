import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Tone } from '@/styles/colors';
import { fontSizes, radii, sizes, spacing } from '@/styles/tokens';

import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const MIN_WIDTH_FOR_TRAILING_STATUS = 360;

interface ListRowProps {
  title: string;
  detail?: string;
  /** A number. It moves below the title when both do not fit. */
  value?: string;
  /** Shown at the row's end, or with `badges` on a narrow screen. */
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
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_TRAILING_STATUS;
  const visibleBadges = [isNarrow && (status ?? false), ...badges].filter(
    (badge) => badge !== false,
  );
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
      {status && !isNarrow && <Badge {...status} />}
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
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 144, minWidth: 0 },
  value: { flexShrink: 1 },
});
