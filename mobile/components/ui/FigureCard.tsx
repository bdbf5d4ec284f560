import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors, type Tone } from '@/styles/colors';
import { fontSizes, radii, spacing } from '@/styles/tokens';

import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const ICON_TILE_SIZE = 36;
const UNIT_WIDTH = 30;
const VALUE_SIZES = ['figure', 'heading', 'subheading', 'large', 'body', 'detail'] as const;
// Advance widths of Inter Bold's tabular figures.
const DIGIT_WIDTH_EM = 0.65;
const SEPARATOR_WIDTH_EM = 0.28;

/** A number must never wrap or be cut, and `adjustsFontSizeToFit` is unreliable on Android. */
function getFittingSize(value: string, hasUnit: boolean, rowWidth: number): keyof typeof fontSizes {
  const separatorCount = value.replace(/[^\s.,]/g, '').length;
  const widthEm =
    (value.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
  // The unit moves to its own line only if keeping it would make the number small.
  const isUnitInline = hasUnit && fontSizes.large * widthEm + UNIT_WIDTH <= rowWidth;
  const availableWidth = isUnitInline ? rowWidth - UNIT_WIDTH : rowWidth;
  return VALUE_SIZES.find((size) => fontSizes[size] * widthEm <= availableWidth) ?? 'caption';
}

interface FigureCardProps {
  label: string;
  value: string;
  unit?: string;
  caption?: string;
  icon: IconName;
  tone: Tone;
  onPress?: () => void;
}

/** Place it in a Row, alone or beside another. */
export function FigureCard({
  label,
  value,
  unit,
  caption,
  icon,
  tone,
  onPress,
}: FigureCardProps): ReactElement {
  const colors = useColors();
  const [valueWidth, setValueWidth] = useState(0);
  return (
    <Card onPress={onPress} style={styles.card} testID="figure-card">
      <View style={[styles.edge, { backgroundColor: colors[tone] }]} />
      <Row>
        <IconTile name={icon} tone={tone} size={ICON_TILE_SIZE} />
        <Text size="caption" weight="semibold" color="secondaryText" style={styles.label}>
          {label}
        </Text>
      </Row>
      <Row
        wrap
        align="baseline"
        gap="xs"
        style={styles.valueRow}
        onLayout={({ nativeEvent }) => setValueWidth(nativeEvent.layout.width)}
      >
        <Text
          size={getFittingSize(value, unit !== undefined, valueWidth)}
          weight="bold"
          isNumeric
          allowFontScaling={false}
        >
          {value}
        </Text>
        {unit ? (
          <Text size="caption" weight="semibold" color="muted">
            {unit}
          </Text>
        ) : null}
      </Row>
      {caption ? (
        <Text size="caption" color="muted" numberOfLines={4}>
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    padding: spacing.md,
    gap: spacing.xs,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  edge: { position: 'absolute', top: 0, left: 0, right: 0, height: 3 },
  label: { flex: 1 },
  valueRow: { rowGap: 0 },
});
