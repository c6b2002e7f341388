export const lightColors = {
  background: '#FFFFFF',
  surface: '#F5F5F5',
  /** Cards, sheets and dialogs, which sit above `background`. */
  elevated: '#FFFFFF',
  /** Translucent, so that a control stands out on any of the three above. */
  control: 'rgba(0, 0, 0, 0.04)',
  text: '#000000',
  textMuted: '#666666',
  border: '#E0E0E0',
  divider: 'rgba(0, 0, 0, 0.08)',
  neutralTint: '#ECECEC',

  primary: '#007AFF',
  primaryText: '#0066D6',
  primaryFill: '#0066D6',
  primaryTint: '#E3F0FF',
  primaryMuted: '#A8D0FF',
  accent: '#5856D6',
  accentTint: '#EEEEFB',
  success: '#34C759',
  successText: '#1B7032',
  successFill: '#1F8139',
  successTint: '#E2EFE5',
  warning: '#F59E0B',
  warningText: '#9A5200',
  warningTint: '#FDF0DC',
  danger: '#FF3B30',
  dangerText: '#C90014',
  dangerFill: '#D70015',
  dangerTint: '#FFEDEC',
  rating: '#FFC107',
  /** Text and icons over any `*Fill` colour, and over `toast`. */
  onFill: '#FFFFFF',

  toast: '#1C1C1E',
  toastAction: '#7DBBFF',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.1)',
  transparent: 'rgba(0, 0, 0, 0)',
  /** Dark on light in both themes, since some scanners reject an inverted code. */
  qrForeground: '#000000',
  qrBackground: '#FFFFFF',
  signGold: '#F2CE7E',
  signKeyline: 'rgba(242, 206, 126, 0.45)',

  mapLand: '#E9ECF1',
  mapStreet: '#FFFFFF',
  mapMainRoad: '#FFFFFF',
  mapPark: '#D9EBDC',
  mapWater: '#C6DCF3',
  mapLabel: '#5F6773',
  mapUpcomingRoute: '#7C8798',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...lightColors,
  background: '#000000',
  surface: '#1C1C1E',
  elevated: '#1C1C1E',
  control: 'rgba(255, 255, 255, 0.09)',
  text: '#FFFFFF',
  textMuted: '#ABABAB',
  border: '#38383A',
  divider: 'rgba(255, 255, 255, 0.12)',
  neutralTint: '#2E2E30',

  primary: '#0A84FF',
  primaryText: '#409CFF',
  primaryTint: '#12263D',
  primaryMuted: '#144E8A',
  accent: '#A5A3FF',
  accentTint: '#25243D',
  success: '#32D74B',
  successText: '#32D74B',
  successTint: '#152E1A',
  warningText: '#FFB340',
  warningTint: '#352811',
  danger: '#FF453A',
  dangerText: '#FF6961',
  dangerTint: '#381A19',

  toast: '#3A3A3C',
  shadow: 'rgba(0, 0, 0, 0.4)',

  mapLand: '#191F2B',
  mapStreet: '#2B3547',
  mapMainRoad: '#3A4860',
  mapPark: '#1A2C28',
  mapWater: '#0E1623',
  mapLabel: '#9AA6B8',
  mapUpcomingRoute: '#93A1B8',
};

/** Board colours of the pub signs; the same in both themes. */
export const SIGN_COLORS = [
  '#7A1F2B',
  '#1F4A36',
  '#1D3557',
  '#4A2A59',
  '#14505A',
  '#6B3E1B',
  '#2B2F6B',
  '#5C1F45',
] as const;
