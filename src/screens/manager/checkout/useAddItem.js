import { findDefaultPerformerId } from '@bluebell/functions/domain/till/performers';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import useIsScreenVisible from '../../../hooks/useIsScreenVisible';
import { watchScanner } from '../../../services/barcodeScanner';
import { cartActions } from '../../../store/cartSlice';
import { showToast } from '../../../store/feedback';
import { findProductBySku } from './catalogEntries';
import useTill from './useTill';

/** Returns `addItem(kind, item)` and `addBySku(sku)`, and passes scanned barcodes to the latter. */
export default function useAddItem() {
  const dispatch = useDispatch();
  const isVisible = useIsScreenVisible();
  const { cart, facts, isCharging } = useTill();

  function addItem(kind, item) {
    if (isCharging) return;
    const line = { kind, refId: item.id, qty: 1 };
    dispatch(cartActions.addLines([{ ...line, performerId: findDefaultPerformerId(line, cart.lines, facts) }]));
  }

  function addBySku(sku) {
    if (isCharging) return;
    const product = findProductBySku(Object.values(facts.products), sku);
    if (product) addItem('product', product);
    showToast(product ? `Added ${product.name}` : `No product for sale has the SKU ${sku}`, { isError: !product });
  }

  const handleScan = useEffectEvent(addBySku);
  useEffect(() => (isVisible ? watchScanner((sku) => handleScan(sku)) : undefined), [isVisible]);

  return { addItem, addBySku };
}
