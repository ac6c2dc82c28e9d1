function createLine(kind, item, overrides) {
  return { kind, refId: item.id, qty: 1, ...overrides };
}

export const createServiceLine = (service, overrides) => createLine('service', service, overrides);
export const createProductLine = (product, overrides) => createLine('product', product, overrides);
export const createCardLine = (template, overrides) => createLine('card', template, overrides);

/**
 * Runs `checkout` and resolves to the stored invoice. An omitted `expectedTotal` is taken from the server's
 * `total_changed` refusal; omitted `payments` pay what is due in cash. `options` is that of `salon.runCommand`.
 */
export async function checkOut(salon, input, options) {
  const runCheckout = ({ total, due }) =>
    salon.runCommand(
      'checkout',
      { expectedTotal: total, payments: [{ method: 'cash', amount: due }], ...input },
      options,
    );

  const { id } = await runCheckout({ total: 0, due: input.expectedTotal ?? 0 }).catch((error) => {
    if (error.reason !== 'total_changed') throw error;
    return runCheckout(error.details);
  });
  return salon.getRecord('invoices', id);
}

/** Sells one card from `template` for cash, and resolves to the stored card. */
export async function sellCard(salon, template, customerId = null) {
  const invoice = await checkOut(salon, { customerId, lines: [createCardLine(template)] });
  return salon.getRecord('cards', invoice.lines[0].issuedCardIds[0]);
}
