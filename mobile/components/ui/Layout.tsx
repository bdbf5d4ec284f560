import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/styles/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the parent's remaining space. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: LayoutProps): ReactElement {
  return <View style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} {...props} />;
}

interface RowProps extends LayoutProps {
  align?: 'center' | 'flex-start' | 'stretch' | 'baseline';
  wrap?: boolean;
  /** Pushes the first and last child to opposite ends. */
  spread?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  spread,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      style={[
        styles.row,
        { alignItems: align },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
