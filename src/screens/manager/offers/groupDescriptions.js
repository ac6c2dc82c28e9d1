export const GROUP_DESCRIPTIONS = {
  course: 'Several sessions of one service, paid up front',
  prepaid: 'A balance that one customer spends on anything',
  gift: 'A balance with a printed code, which anyone can spend',
};
