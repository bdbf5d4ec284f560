import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors, type ColorName } from '@/styles/colors';
import { fontFamilies, fontSizes } from '@/styles/tokens';

const LINE_HEIGHT_RATIO = 1.3;

export interface TextProps extends NativeTextProps {
  size?: keyof typeof fontSizes;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  align?: 'center' | 'right';
  isNumeric?: boolean;
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  align,
  isNumeric,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const fontSize = fontSizes[size];
  const textStyle = {
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    fontFamily: fontFamilies[weight],
    color: colors[color],
    textAlign: align,
  };
  return (
    <NativeText
      // Display sizes are already large, and would overflow at the full accessibility scale.
      maxFontSizeMultiplier={fontSize >= fontSizes.subheading ? 1.2 : 2}
      style={[textStyle, isNumeric && styles.numeric, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ numeric: { fontVariant: ['tabular-nums'] } });
