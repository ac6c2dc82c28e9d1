import { createSlice, nanoid } from '@reduxjs/toolkit';
import { createCommandKey } from '../services/callables';

const DEFAULT_PAYMENT = {
  mode: 'cash',
  cashReceived: null,
  remainderMethod: 'cash',
  tipMethod: 'cash',
  splitRows: [{ source: 'cash', amount: null }],
};

/**
 * `lines` are those of the `checkout` command, each with a local `id`. `key` is the cart's command key.
 * `isPending` is set from just before a checkout is sent until its outcome is known.
 */
const EMPTY_CART = {
  key: null,
  isPending: false,
  customerId: null,
  lines: [],
  voucherCode: null,
  giftCodes: [],
  tip: null,
  payment: DEFAULT_PAYMENT,
  parkedCartId: null,
};

const assignLineIds = (lines) => lines.map((line) => ({ ...line, id: nanoid() }));

/** Units of a product share a line. Services stay apart, since each has its own performer and course. */
function insertLine(lines, newLine) {
  const sameProductLine = lines.find((line) => line.kind === 'product' && line.refId === newLine.refId && !line.reason);
  if (sameProductLine && Number.isInteger(sameProductLine.qty)) sameProductLine.qty += newLine.qty;
  else lines.push(newLine);
}

/** The state is null until the stored cart has been read. */
const cartSlice = createSlice({
  name: 'cart',
  initialState: null,
  reducers: {
    restoreCart: (cart, { payload: storedCart }) => cart ?? { ...EMPTY_CART, ...storedCart },
    clearCart: () => EMPTY_CART,
    resumeParkedCart: {
      prepare: ({ id, customerId, lines, voucherCode }) => ({
        payload: { key: createCommandKey(), parkedCartId: id, customerId, lines: assignLineIds(lines), voucherCode },
      }),
      reducer: (_cart, { payload }) => ({ ...EMPTY_CART, ...payload }),
    },
    /** Visits, payments and a tip belong to one customer, so they do not carry over to another. */
    setCustomer(cart, { payload: customerId }) {
      if (cart.customerId && cart.customerId !== customerId) {
        cart.lines = cart.lines.filter((line) => !line.appointmentId);
        cart.payment = DEFAULT_PAYMENT;
        cart.tip = null;
      }
      cart.customerId = customerId;
    },
    addLines: {
      prepare: (lines) => ({ payload: { lines: assignLineIds(lines), key: createCommandKey() } }),
      reducer(cart, { payload: { lines, key } }) {
        if (cart.lines.length === 0) cart.key = key;
        lines.forEach((line) => insertLine(cart.lines, line));
      },
    },
    replaceLine(cart, { payload: changedLine }) {
      cart.lines = cart.lines.map((line) => (line.id === changedLine.id ? changedLine : line));
    },
    removeLine(cart, { payload: lineId }) {
      const lines = cart.lines.filter((line) => line.id !== lineId);
      return lines.length > 0 ? { ...cart, lines } : { ...EMPTY_CART, customerId: cart.customerId };
    },
    setVoucherCode(cart, { payload: code }) {
      cart.voucherCode = code;
    },
    addGiftCode(cart, { payload: code }) {
      if (!cart.giftCodes.includes(code)) cart.giftCodes.push(code);
      if (cart.payment.mode !== 'split') cart.payment.mode = 'prepaid';
    },
    removeGiftCode(cart, { payload: removedCode }) {
      cart.giftCodes = cart.giftCodes.filter((code) => code !== removedCode);
    },
    setTip(cart, { payload: tip }) {
      cart.tip = tip;
    },
    updatePayment(cart, { payload: changes }) {
      Object.assign(cart.payment, changes);
    },
    setPending(cart, { payload: isPending }) {
      cart.isPending = isPending;
    },
    /** Makes the cart chargeable again after the server has used up its key. */
    renewKey: {
      prepare: () => ({ payload: createCommandKey() }),
      reducer: (cart, { payload: key }) => ({ ...cart, key, isPending: false }),
    },
  },
  selectors: { selectCart: (cart) => cart },
});

export const cartActions = cartSlice.actions;
export const { selectCart } = cartSlice.selectors;
export default cartSlice;
