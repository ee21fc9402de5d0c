import type { TextStyle } from 'react-native';

const LIGHT_PALETTE = {
  brand: '#00AEEF',
  accent: '#007BB5',
  onAccent: '#FFFFFF',
  accentText: '#006A9C',
  accentTint: '#E0F5FD',
  background: '#F8F9FA',
  surface: '#FFFFFF',
  inputBackground: '#FFFFFF',
  surfaceMuted: '#EDF0F2',
  segmentSelected: '#FFFFFF',
  text: '#1A1A1A',
  textMuted: '#5B6769',
  border: '#E0E0E0',
  borderStrong: '#848F91',
  danger: '#C0301F',
  onDanger: '#FFFFFF',
  dangerTint: '#FDEDEB',
  success: '#146C3A',
  successTint: '#DFF7E9',
  warning: '#855000',
  warningTint: '#FEF1D6',
  noteBackground: '#FFF8E6',
  noteBorder: '#EBCB85',
  statusOpen: '#4447B8',
  statusOpenTint: '#EBECFD',
  statusOnHold: '#8A3591',
  statusOnHoldTint: '#F8E9F9',
  priorityUrgent: '#E03E2D',
  priorityHigh: '#CC7A00',
  priorityNormal: '#5A93B0',
  priorityLow: '#848F91',
  toastBackground: '#1E1E1E',
  toastText: '#F8F9FA',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  onBrand: '#FFFFFF',
  toastAction: '#3CC3F5',
  shadow: 'rgba(0, 0, 0, 0.2)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  brand: '#00AEEF',
  accent: '#00AEEF',
  onAccent: '#04202B',
  accentText: '#3CC3F5',
  accentTint: '#19343D',
  background: '#121212',
  surface: '#1E1E1E',
  inputBackground: '#2C2C2C',
  surfaceMuted: '#2C2C2C',
  segmentSelected: '#454545',
  text: '#F8F9FA',
  textMuted: '#A8A8A8',
  border: '#333333',
  borderStrong: '#7A7A7A',
  danger: '#FF8A7D',
  onDanger: '#2B0804',
  dangerTint: '#3A2321',
  success: '#55DB8E',
  successTint: '#1F3828',
  warning: '#F7BE55',
  warningTint: '#3D311A',
  noteBackground: '#2A2415',
  noteBorder: '#66521F',
  statusOpen: '#B0B4FF',
  statusOpenTint: '#2B2D4D',
  statusOnHold: '#E5A6EB',
  statusOnHoldTint: '#3B283E',
  priorityUrgent: '#FF6555',
  priorityHigh: '#FFAA33',
  priorityNormal: '#5A93B0',
  priorityLow: '#8A8A8A',
  toastBackground: '#F8F9FA',
  toastText: '#1A1A1A',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  onBrand: '#FFFFFF',
  toastAction: '#006A9C',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** Foreground and background pairs with a contrast ratio of 4.5:1 or more in both palettes. */
export const TONES = {
  accent: { foreground: 'accentText', background: 'accentTint' },
  solid: { foreground: 'onAccent', background: 'accent' },
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  indigo: { foreground: 'statusOpen', background: 'statusOpenTint' },
  purple: { foreground: 'statusOnHold', background: 'statusOnHoldTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32 } as const;

export const RADIUS = { chip: 6, tile: 10, card: 12, group: 16, sheet: 24, pill: 999 } as const;

export const SIZES = { touchTarget: 44, button: 50, settingsRow: 52 } as const;

export const DURATIONS_MS = { sheetIn: 300, sheetOut: 250, rowIn: 250, pulse: 750 } as const;

export const PRESSED_OPACITY = 0.6;

export const TYPOGRAPHY = {
  screenTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  sheetTitle: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  subject: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.3 },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  input: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  snippet: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  meta: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
