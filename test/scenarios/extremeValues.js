// A scenario is captured once, so it uses the values that are hardest to lay out.
export const LONG_NAME = 'Nguyễn Hoàng Phương-Featherstonehaugh of the Riverside Homes';
export const TEN_DIGIT_AMOUNT = 1_250_000_000;
