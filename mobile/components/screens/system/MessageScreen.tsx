import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, type EmptyStateProps } from '@/components/ui';
import { useSplashScreen } from '@/hooks/useSplashScreen';
import { useColors } from '@/styles/colors';
import { centeredColumn } from '@/styles/tokens';

/** A full-screen message that renders without any of the app's providers. */
export function MessageScreen(props: EmptyStateProps): ReactElement | null {
  const backgroundColor = useColors().page;
  if (!useSplashScreen(true)) return null;
  return (
    <View style={[styles.screen, { backgroundColor }]}>
      <View style={centeredColumn}>
        <EmptyState {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
