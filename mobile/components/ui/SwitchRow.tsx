import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { useColors } from '@/styles/colors';
import { sizes } from '@/styles/tokens';

import { Row } from './Layout';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ label, value, onChange, isDisabled }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Row style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ true: colors.success, false: colors.fieldBorder }}
        thumbColor={colors.onHeader}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.target }, label: { flex: 1 } });
