import { View } from 'react-native';
import { SPACE } from '../constants/layout';

/** A column with even gaps. `fill` makes it take the free space of its parent. */
export default function Stack({ gap = SPACE.md, align, fill = false, style, ...viewProps }) {
  return <View style={[{ gap, alignItems: align }, fill && { flex: 1 }, style]} {...viewProps} />;
}
