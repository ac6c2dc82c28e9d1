const reason = 'Entered by mistake';

function createCart(ids) {
  const serviceLine = { kind: 'service', refId: ids.service, qty: 1, performerId: ids.practitioner };
  return {
    customerId: ids.customer,
    lines: [
      { ...serviceLine, appointmentId: ids.completedVisit, courseCardId: ids.courseCard },
      { kind: 'product', refId: ids.product, qty: 1.5, unitPrice: 200_000, discount: 100_000, reason: 'Damaged box' },
      { kind: 'card', refId: ids.prepaidTemplate, qty: 1 },
    ],
    voucherCode: 'SPRING10',
  };
}

export function createSaleInputs(ids) {
  const refund = {
    id: ids.invoice,
    lines: [{ index: 1, qty: 1, restock: false }],
    method: 'cash',
    cardId: ids.courseCard,
  };
  const performerCorrection = { id: ids.invoice, index: 0, performerId: ids.doctor };
  const methodCorrection = { id: ids.invoice, fromMethod: 'cash', toMethod: 'card' };
  const collectionCorrection = { id: ids.collection, toMethod: 'card' };
  return {
    checkout: {
      ...createCart(ids),
      payments: [
        { method: 'prepaid', amount: 100_000, customerCardId: ids.prepaidCard },
        { method: 'cash', amount: 500_000 },
      ],
      expectedTotal: 1_680_000,
      tip: { amount: 20_000, method: 'cash', shares: [{ staffId: ids.practitioner, amount: 20_000 }] },
      parkedCartId: ids.parkedCart,
      override: true,
    },
    resolveCheckout: { checkoutKey: 'generated-by-the-app' },
    parkCart: { ...createCart(ids), id: ids.parkedCart },
    deleteParkedCart: { id: ids.parkedCart },
    emailReceipt: { kind: 'invoice', id: ids.invoice, email: 'linh@example.com' },
    previewVoidInvoice: { id: ids.invoice },
    voidInvoice: { id: ids.invoice, reason },
    previewRefundInvoice: refund,
    refundInvoice: { ...refund, reason },
    previewCorrectPerformer: performerCorrection,
    correctPerformer: { ...performerCorrection, reason },
    previewCorrectPaymentMethod: methodCorrection,
    correctPaymentMethod: { ...methodCorrection, reason },
    previewCorrectCollectionMethod: collectionCorrection,
    correctCollectionMethod: { ...collectionCorrection, reason },
    collectDebt: { customerId: ids.customer, method: 'cash', amount: 100_000 },
    writeOffDebt: { customerId: ids.customer, amount: 100_000, reason },
    extendCard: { id: ids.courseCard, expiresAt: '2029-01-31', reason },
    transferCard: { id: ids.courseCard, customerId: ids.otherCustomer, reason },
    cancelCard: { id: ids.importedCard, reason },
  };
}
