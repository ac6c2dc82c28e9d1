export const METHOD_LABELS = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Transfer',
  prepaid: 'Prepaid balance',
  course: 'Course session',
  account: 'Left as debt',
};
