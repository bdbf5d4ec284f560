import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/styles/colors';
import { fontSizes, sizes, spacing } from '@/styles/tokens';

import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Detail {
  label: string;
  value?: string;
  badge?: BadgeProps;
  icon?: IconName;
  onPress?: () => void;
}

function DetailRow({
  label,
  value,
  badge,
  icon,
  onPress,
  hasDivider,
}: Detail & { hasDivider: boolean }): ReactElement {
  const rowStyle = [
    styles.row,
    hasDivider && styles.divider,
    { borderColor: useColors().hairline },
  ];
  const content = (
    <>
      {icon && <Icon name={icon} color="primary" />}
      <Row fill wrap spread style={styles.texts}>
        <Text style={styles.text}>{label}</Text>
        {value ? (
          <Text color="muted" style={styles.text}>
            {value}
          </Text>
        ) : null}
      </Row>
      {badge && <Badge {...badge} />}
      {onPress && <Icon name="chevron-forward" size={fontSizes.large} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={rowStyle}>
      {content}
    </View>
  );
}

/** Grouped rows split by hairlines. */
export function DetailGroup({ details }: { details: (Detail | false | null)[] }): ReactElement {
  return (
    <Card style={styles.group}>
      {details
        .filter((detail) => detail !== false && detail !== null)
        .map((detail, index) => (
          <DetailRow key={detail.label} {...detail} hasDivider={index > 0} />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0, gap: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  divider: { borderTopWidth: StyleSheet.hairlineWidth },
  texts: { rowGap: 0 },
  text: { flexShrink: 1, minWidth: 0 },
});
