import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/styles/tokens';

import { Button, type Action } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

export function SectionTitle({ title, action }: { title: string; action?: Action }): ReactElement {
  return (
    <Row style={!action && styles.withoutAction}>
      <Text size="large" weight="bold" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="plain" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ withoutAction: { paddingTop: spacing.sm }, title: { flex: 1 } });
