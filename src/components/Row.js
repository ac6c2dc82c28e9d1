import { View } from 'react-native';
import { SPACE } from '../constants/layout';

export default function Row({
  gap = SPACE.sm,
  align = 'center',
  justify,
  wrap = false,
  fill = false,
  style,
  ...viewProps
}) {
  const layout = {
    flexDirection: 'row',
    gap,
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View style={[layout, fill && { flex: 1 }, style]} {...viewProps} />;
}
