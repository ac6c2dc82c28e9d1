/** The default correction of `method`: cash and card are the two that get mixed up. */
export function suggestOtherMethod(method) {
  return method === 'card' ? 'cash' : 'card';
}
