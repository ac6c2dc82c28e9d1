import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectCart } from '../../../store/cartSlice';
import { loadCart, saveCart } from '../../../store/cartStorage';

/** Returns the cart, or null until it has been read from the device, and stores every change. */
export default function useStoredCart() {
  const dispatch = useDispatch();
  const cart = useSelector(selectCart);
  useEffect(() => {
    dispatch(cart ? saveCart() : loadCart());
  }, [cart, dispatch]);
  return cart;
}
