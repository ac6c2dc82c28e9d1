export const HAS_ONLY_MOUSE = false;
