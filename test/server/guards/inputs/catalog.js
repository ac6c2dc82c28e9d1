export const SERVICE_FIELDS = {
  name: 'Facial',
  category: 'Skin',
  durationMin: 45,
  price: 400_000,
  commissionType: 'fixed',
  commissionValue: 40_000,
  cleanupMin: 10,
  isClinical: false,
  consentText: 'I agree.',
  active: true,
};

export const PRODUCT_FIELDS = {
  name: 'Rose oil',
  sku: 'OIL-1',
  kind: 'retail',
  unit: 'ml',
  price: 300_000,
  cost: 100_000,
  stock: 2.5,
  lowStockAt: 0.5,
  active: true,
};

export function createCatalogInputs(ids) {
  const productId = ids.product;
  const template = { name: 'Gold card', price: 900_000, validDays: 90, active: true };
  const reason = 'Entered twice';
  return {
    saveService: {
      ...SERVICE_FIELDS,
      id: ids.service,
      consumables: [{ productId, qtyPerSession: 0.5 }],
      roomIds: [ids.room],
    },
    'saveCardTemplate: course': { ...template, kind: 'course', serviceId: ids.service, sessions: 5 },
    'saveCardTemplate: prepaid': { ...template, id: ids.prepaidTemplate, kind: 'prepaid', creditValue: 10, gift: true },
    saveVoucher: {
      id: ids.voucher,
      code: 'SUMMER',
      type: 'amount',
      value: 50_000,
      startsAt: '2027-06-01',
      endsAt: '2027-08-31',
      maxUses: 100,
      minSpend: 200_000,
      isPromotion: true,
      active: true,
    },
    saveProduct: { ...PRODUCT_FIELDS, id: productId },
    removeProduct: { id: productId },
    receiveStock: {
      lines: [{ productId, qty: 1.5, totalCost: 150_000 }],
      supplier: 'Oil House',
      account: 'bank',
      note: 'One box',
    },
    voidDelivery: { id: ids.delivery, reason },
    adjustStock: { productId, qty: -0.5, reason },
    countStock: { lines: [{ productId, expectedQty: -0.5, countedQty: 8.5 }] },
  };
}
