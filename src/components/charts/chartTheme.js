import { Platform } from 'react-native';
import palette from '../../constants/palette';

export const CHART_THEME = {
  background: 'transparent',
  plotBackground: 'transparent',
  grid: palette.cardEdge,
  axis: palette.cardEdge,
  text: palette.text,
  mutedText: palette.secondary,
  tooltip: { background: palette.navy, border: palette.navy, text: palette.onBrand, mutedText: palette.onNavyMuted },
  // SVG text in a browser defaults to a serif font.
  typography: {
    fontFamily: Platform.select({ web: '-apple-system, "Segoe UI", Roboto, sans-serif' }),
    axisLabelSize: 11,
  },
};
