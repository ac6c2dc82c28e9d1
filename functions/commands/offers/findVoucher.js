/** Resolves to null when `code` is blank or unknown. `code` must come from `voucherCodeSchema`. */
export async function findVoucher(store, code) {
  if (!code) return null;
  const [voucher] = await store.query({ collection: 'vouchers', where: [['code', '==', code]], limit: 1 });
  return voucher ?? null;
}
