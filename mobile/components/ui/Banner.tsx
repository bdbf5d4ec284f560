import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors, type Tone } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/tokens';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  muted: 'information-circle',
};

export interface BannerProps {
  tone: Tone;
  text: string;
  icon?: IconName;
  action?: Action;
  isLarge?: boolean;
}

export function Banner({
  tone,
  text,
  icon = TONE_ICONS[tone],
  action,
  isLarge,
}: BannerProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Row wrap style={[styles.banner, { backgroundColor }]}>
      <Row style={styles.message}>
        <Icon name={icon} color={tone} />
        <Text size="detail" role="alert" style={styles.text}>
          {text}
        </Text>
      </Row>
      {action && (
        <Touchable onPress={action.onPress} style={[styles.action, isLarge && styles.largeAction]}>
          <Text weight="semibold" color={tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radii.control,
    paddingHorizontal: spacing.md,
    rowGap: 0,
    justifyContent: 'flex-end',
  },
  message: { flexGrow: 1, flexBasis: 160, minHeight: sizes.target, paddingVertical: spacing.sm },
  text: { flex: 1 },
  action: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  largeAction: { minHeight: sizes.largeTarget, minWidth: sizes.largeTarget },
});
