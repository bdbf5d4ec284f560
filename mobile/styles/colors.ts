import { useColorScheme } from 'react-native';

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'muted';

const lightColors = {
  primary: '#0066D6',
  primaryTint: '#DBECFF',
  success: '#217F39',
  successTint: '#E3F7E8',
  warning: '#A25E00',
  warningTint: '#FFF0DB',
  danger: '#D50B00',
  dangerTint: '#FFE4E2',
  muted: '#6C6C71',
  mutedTint: '#EFEFF0',
  onSolid: '#FFFFFF',
  page: '#F2F2F7',
  card: '#FFFFFF',
  text: '#000000',
  secondaryText: '#3C3C43',
  fieldBorder: '#8C8C90',
  hairline: '#D1D1D6',
  header: '#0066D6',
  onHeader: '#FFFFFF',
  headerPill: 'rgba(0, 0, 0, 0.2)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  viewfinder: '#000000',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...lightColors,
  primary: '#6CB2FF',
  primaryTint: '#10304F',
  success: '#5FD37F',
  successTint: '#12341C',
  warning: '#FFB84D',
  warningTint: '#3D2A0A',
  danger: '#FF8078',
  dangerTint: '#451613',
  muted: '#A6A6AC',
  mutedTint: '#2C2C2E',
  onSolid: '#000000',
  page: '#0B0B0D',
  card: '#1C1C1E',
  text: '#FFFFFF',
  secondaryText: '#D1D1D6',
  hairline: '#3A3A3C',
  header: '#0A4488',
  scrim: 'rgba(60, 60, 67, 0.7)',
};

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
