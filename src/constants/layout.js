import palette from './palette';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { control: 12, field: 14, button: 16, card: 20, moneyCard: 22, header: 24, sheet: 32, pill: 999 };

export const SHADOW = { card: `0 2px 6px ${palette.cardShadow}`, button: `0 8px 14px ${palette.brandShadow}` };

export const TOUCH_TARGET = 44;
export const FIELD_HEIGHT = 48;
export const WIDE_BREAKPOINT = 768;
export const SIDEBAR_WIDTH = 260;
export const MAX_CONTENT_WIDTH = 1200;
export const MAX_NARROW_CONTENT_WIDTH = 820;
