import { useWindowDimensions } from 'react-native';
import { WIDE_BREAKPOINT } from '../constants/layout';

export default function useIsWide(breakpoint = WIDE_BREAKPOINT) {
  return useWindowDimensions().width > breakpoint;
}
