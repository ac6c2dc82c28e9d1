export const HAS_ONLY_MOUSE = !window.matchMedia('(any-pointer: coarse)').matches;
