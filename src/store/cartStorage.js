// Thunks that keep the cart on the device, so that it survives a reload.
import { getSalonDataKey, readStoredValue, writeStoredValue } from '../services/deviceStorage';
import { cartActions, selectCart } from './cartSlice';
import { selectScope } from './sessionSlice';

const getStorageKey = (state) => getSalonDataKey(selectScope(state), 'cart');

// A storage failure must not stop a sale.
const logStorageError = (error) => console.warn('Cart storage failed', error);

export const loadCart = () => async (dispatch, getState) => {
  const storageKey = getStorageKey(getState());
  const storedCart = await readStoredValue(storageKey).catch(logStorageError);
  if (storageKey === getStorageKey(getState())) dispatch(cartActions.restoreCart(storedCart));
};

export const saveCart = () => (_dispatch, getState) =>
  writeStoredValue(getStorageKey(getState()), selectCart(getState())).catch(logStorageError);
