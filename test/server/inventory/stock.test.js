import { addProduct, receiveStock } from '../../support/inventoryBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let productId;
beforeEach(async () => {
  salon = await createTestSalon();
  productId = (await addProduct(salon, { stock: 10, cost: 100_000, price: 300_000 })).id;
});

const getProduct = () => salon.getRecord('products', productId);
const listMoves = (event) => salon.listRecords('stockMoves', { where: [['event', '==', event]] });

describe('receiveStock', () => {
  test('adds each line to its product', async () => {
    const maskId = (await addProduct(salon, { name: 'Clay mask' })).id;
    const lines = [
      { productId, qty: 5, totalCost: 650_000 },
      { productId: maskId, qty: 2.5, totalCost: 90_000 },
    ];

    await salon.runCommand('receiveStock', { lines }, { as: 'manager' });

    expect(await salon.listRecords('products', { orderBy: [['name', 'asc']] })).toMatchObject([
      { stock: 15, stockValue: 1_650_000 },
      { stock: 2.5, stockValue: 90_000 },
    ]);
  });

  test('keeps the value of units that cost less than one minor unit', async () => {
    const { id } = await addProduct(salon, { kind: 'consumable', unit: 'ml', cost: 0 });

    await receiveStock(salon, { productId: id, qty: 5000, totalCost: 1200 });

    expect(await salon.getRecord('products', id)).toMatchObject({ stockValue: 1200 });
  });

  test('links the move to its delivery', async () => {
    const { id } = await receiveStock(salon, { productId, qty: 5 });

    expect(await listMoves('delivery')).toMatchObject([{ reason: 'receive', refKind: 'delivery', refId: id }]);
  });

  test('posts an expense when an account is given', async () => {
    const { id } = await receiveStock(salon, {
      productId,
      qty: 5,
      totalCost: 650_000,
      account: 'bank',
      supplier: 'Aria',
    });

    expect(await salon.listRecords('cashEntries')).toMatchObject([
      { type: 'expense', amount: 650_000, account: 'bank', countsAs: 'expense', counterparty: 'Aria', refId: id },
    ]);
  });

  test('posts no expense without an account', async () => {
    await receiveStock(salon, { productId, qty: 5, totalCost: 650_000 });

    expect(await salon.listRecords('cashEntries')).toEqual([]);
  });

  test('receives nothing when one product is unknown', async () => {
    const lines = [productId, 'missing'].map((id) => ({ productId: id, qty: 5, totalCost: 0 }));

    await expect(salon.runCommand('receiveStock', { lines })).rejects.toMatchObject({ reason: 'not_found' });
    expect(await getProduct()).toMatchObject({ stock: 10 });
  });
});

describe('voidDelivery', () => {
  let voidDelivery;
  beforeEach(async () => {
    const { id } = await receiveStock(salon, { productId, qty: 5, totalCost: 650_000, account: 'bank' });
    voidDelivery = () => salon.runCommand('voidDelivery', { id, reason: 'Entered twice' });
  });

  test('restores the stock and its value', async () => {
    await voidDelivery();

    expect(await getProduct()).toMatchObject({ stock: 10, stockValue: 1_000_000 });
  });

  test('reverses the expense', async () => {
    await voidDelivery();

    expect(await salon.getRecord('dayTotals', '2027-03-01')).toMatchObject({ expenses: { 'Stock purchases': 0 } });
  });

  test('changes nothing the second time', async () => {
    await voidDelivery();
    await voidDelivery();

    expect(await listMoves('void')).toHaveLength(1);
  });
});

describe('adjustStock', () => {
  const adjustStock = (qty, reason = 'Broken') => salon.runCommand('adjustStock', { productId, qty, reason });

  test('removes units at the moving-average cost', async () => {
    await receiveStock(salon, { productId, qty: 10, totalCost: 2_000_000 });

    await adjustStock(-2);

    expect(await getProduct()).toMatchObject({ stock: 18, stockValue: 2_700_000 });
  });

  test('records the reason and author', async () => {
    await adjustStock(-2);

    expect(await listMoves('adjustment')).toMatchObject([{ note: 'Broken', byStaffId: salon.staff.owner.id }]);
  });

  test('refuses a blank reason', async () => {
    await expect(adjustStock(-2, ' ')).rejects.toMatchObject({ details: { issues: [{ field: 'reason' }] } });
  });

  test('refuses to remove more than is in stock', async () => {
    await expect(adjustStock(-11)).rejects.toMatchObject({ reason: 'adjustment_exceeds_stock' });
  });
});

describe('countStock', () => {
  const countStock = (countedQty) =>
    salon.runCommand('countStock', { lines: [{ productId, expectedQty: 10, countedQty }] });

  test('records the difference and its value', async () => {
    const { id } = await countStock(8);

    expect(await salon.getRecord('stockCounts', id)).toMatchObject({ value: -200_000, lines: [{ difference: -2 }] });
  });

  test('keeps a sale made between counting and posting', async () => {
    await salon.runCommand('checkout', {
      lines: [{ kind: 'product', refId: productId, qty: 1 }],
      payments: [{ method: 'cash', amount: 300_000 }],
      expectedTotal: 300_000,
    });

    await countStock(8);

    expect(await getProduct()).toMatchObject({ stock: 7 });
  });

  test('posts no move for a matching count', async () => {
    await countStock(10);

    expect(await listMoves('count')).toEqual([]);
  });
});
