import { Appearance } from 'react-native';

/** Printed documents always use this one. */
export const LIGHT_PALETTE = {
  brand: '#186BD8',
  brandDeep: '#0F4C9E',
  brandSoft: '#9CBFF2',
  accent: '#186BD8',
  navy: '#1E2535',
  onBrand: '#FFFFFF',
  onNavyMuted: '#C9D1E0',
  disc: 'rgba(255, 255, 255, 0.08)',
  page: '#F0F3F8',
  card: '#FFFFFF',
  inset: '#F8FAFD',
  cardEdge: '#E8EDF5',
  divider: '#EEF1F4',
  fieldEdge: '#8D9196',
  chipEdge: '#D5DCE8',
  skeleton: '#E3E8F0',
  scrim: 'rgba(18, 24, 38, 0.5)',
  cardShadow: 'rgba(0, 0, 0, 0.06)',
  brandShadow: 'rgba(24, 107, 216, 0.2)',
  text: '#202124',
  secondary: '#5F6368',
  muted: '#686F7D',
  danger: '#C62828',
  success: '#1D7F46',
  hues: {
    blue: { color: '#186BD8', tint: '#EEF3FF' },
    sky: { color: '#1565C0', tint: '#EAF2FE' },
    green: { color: '#1D7F46', tint: '#EAF7ED' },
    purple: { color: '#7C3AED', tint: '#F3EEFF' },
    orange: { color: '#AA5D19', tint: '#FFF4E5' },
    pink: { color: '#C2185B', tint: '#FCE4EC' },
    red: { color: '#C62828', tint: '#FDECEC' },
    yellow: { color: '#856404', tint: '#FFF3CD' },
    grey: { color: '#687078', tint: '#F1F3F5' },
  },
};

const DARK_PALETTE = {
  ...LIGHT_PALETTE,
  brandSoft: '#31558A',
  accent: '#8AB8FF',
  navy: '#2A3450',
  page: '#10141C',
  card: '#1B212D',
  inset: '#151A24',
  cardEdge: '#283040',
  divider: '#283040',
  fieldEdge: '#747D8D',
  chipEdge: '#465066',
  skeleton: '#283040',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#EEF1F6',
  secondary: '#B4BCCA',
  muted: '#9FA8B8',
  danger: '#FF9A94',
  success: '#7BD6A0',
  hues: {
    blue: { color: '#8AB8FF', tint: '#1C2D4A' },
    sky: { color: '#8CC2FF', tint: '#182E48' },
    green: { color: '#7BD6A0', tint: '#173526' },
    purple: { color: '#C4A7FF', tint: '#2F2450' },
    orange: { color: '#F5B775', tint: '#3E2B15' },
    pink: { color: '#FF9CC2', tint: '#451D30' },
    red: { color: '#FF9A94', tint: '#451F20' },
    yellow: { color: '#EED27A', tint: '#3A3113' },
    grey: { color: '#B4BCCA', tint: '#2A303C' },
  },
};

// Style sheets are static, so the palette follows the system's setting at launch.
export const IS_DARK = Appearance.getColorScheme() === 'dark';

export default IS_DARK ? DARK_PALETTE : LIGHT_PALETTE;
