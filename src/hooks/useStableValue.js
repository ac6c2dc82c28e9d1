import { useState } from 'react';
import { isDeepEqual } from 'remeda';

/** Returns `value`, with the same identity for as long as its content is the same. */
export default function useStableValue(value) {
  const [stableValue, setStableValue] = useState(value);
  if (isDeepEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}
