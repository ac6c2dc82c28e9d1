import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';

/** Replaces Modal's own animation, during which iOS refuses to present the next modal. */
export default function SlideIn({ style, children }) {
  const [translateY] = useState(() => new Animated.Value(24));

  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration: 120, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [translateY]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}
