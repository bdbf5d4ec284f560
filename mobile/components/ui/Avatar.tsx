import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/styles/colors';
import { radii, sizes } from '@/styles/tokens';

import { Text } from './Text';

const LARGE_SIZE = 90;

function getInitials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }): ReactElement {
  const size = isLarge ? LARGE_SIZE : sizes.target;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: useColors().primaryTint },
      ]}
    >
      <Text
        size={isLarge ? 'brand' : 'body'}
        weight="bold"
        color="primary"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
