export const PAYMENT_METHOD_DISPLAY = {
  cash: { label: 'Cash', icon: 'cash' },
  card: { label: 'Card', icon: 'card' },
  transfer: { label: 'Transfer', icon: 'swap-horizontal' },
  prepaid: { label: 'Prepaid', icon: 'wallet' },
  course: { label: 'Course session', icon: 'albums' },
  account: { label: 'On account', icon: 'time' },
};

export const ACCOUNT_LABELS = { drawer: 'Drawer', bank: 'Bank', terminal: 'Card terminal' };
