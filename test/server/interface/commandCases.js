// The commands that installed apps rely on, with exactly their published fields. A field may be added to a command,
// but every input here must stay valid.
import { randomUUID } from 'node:crypto';
import { getMonth } from '../../../functions/domain/time/days.js';
import { HOUR_MS } from '../../../functions/domain/time/durations.js';
import { addAppointment } from '../../support/appointmentBuilders.js';
import { addUnpaidInvoice } from '../../support/invoiceBuilders.js';
import { addStaff } from '../../support/staffBuilders.js';

/**
 * Each function takes `{ salon, ids, today }` and resolves to the `required` and `optional` fields of its command's
 * input, and the `collection` of the record whose id is the result. `optionalInItems` adds to the items of a list.
 */
export const COMMAND_CASES = {
  saveCustomer: () => ({
    collection: 'customers',
    required: { name: 'Linh Tran' },
    optional: {
      phone: '+84912345678',
      email: 'linh@example.com',
      birthday: '1990-05-17',
      gender: 'female',
      notes: 'Prefers mornings',
      marketingOptIn: true,
    },
  }),

  saveProduct: () => ({
    collection: 'products',
    required: { name: 'Massage oil', kind: 'consumable' },
    optional: { sku: 'OIL-1', unit: 'ml', price: 0, cost: 200, stock: 100.5, lowStockAt: 10.5 },
  }),

  saveCardTemplate: ({ ids }) => ({
    collection: 'cardTemplates',
    required: { kind: 'course', name: 'Five massages', serviceId: ids.service, sessions: 5, price: 2_000_000 },
    optional: { validDays: 90, creditValue: null },
  }),

  saveVoucher: () => ({
    collection: 'vouchers',
    required: { code: randomUUID(), type: 'percent', value: 10 },
    optional: { startsAt: '2027-01-01', endsAt: '2027-03-31', maxUses: 1, minSpend: 0 },
  }),

  saveService: ({ ids }) => ({
    collection: 'services',
    required: { name: 'Facial', durationMin: 45, price: 400_000 },
    optional: {
      category: 'Skin',
      commissionType: 'percent',
      commissionValue: 10,
      active: true,
      consumables: [{ productId: ids.product, qtyPerSession: 0.5 }],
    },
  }),

  saveStaff: ({ today }) => ({
    collection: 'staff',
    required: { name: 'Zara Quinn', role: 'practitioner' },
    optional: {
      phone: '+84912345678',
      email: `${randomUUID()}@example.com`,
      isDoctor: false,
      payBasis: 'hourly',
      baseRate: 50_000,
      active: true,
      rateFrom: getMonth(today),
    },
  }),

  receiveStock: ({ ids }) => ({
    collection: 'deliveries',
    required: { lines: [{ productId: ids.product, qty: 6, totalCost: 600_000 }] },
    optional: { account: 'bank' },
  }),

  saveAppointment: async ({ salon, ids }) => ({
    collection: 'appointments',
    required: {
      customerId: ids.customer,
      staffId: await addStaff(salon),
      serviceIds: [ids.service],
      start: salon.clock.now + HOUR_MS,
    },
    optional: { id: null, note: 'Window seat', override: true },
  }),

  async setAppointmentStatus({ salon, ids }) {
    const visit = await addAppointment(salon, { customerId: ids.customer, serviceIds: [ids.service], override: true });
    return { collection: 'appointments', required: { id: visit.id, status: 'checked_in' } };
  },

  checkout: ({ ids }) => ({
    collection: 'invoices',
    required: {
      lines: [{ kind: 'service', refId: ids.service, qty: 1 }],
      payments: [{ method: 'cash', amount: 500_000 }],
      expectedTotal: 500_000,
    },
    optional: { customerId: ids.customer, voucherCode: 'SPRING10', override: true },
    optionalInItems: {
      lines: { performerId: ids.practitioner, appointmentId: ids.completedVisit, courseCardId: ids.courseCard },
      payments: { customerCardId: null },
    },
  }),

  async voidInvoice({ salon, ids }) {
    const { id } = await addUnpaidInvoice(salon, { customerId: ids.customer, total: 500_000 });
    return { collection: 'invoices', required: { id, reason: 'Charged twice' } };
  },

  async refundInvoice({ salon, ids }) {
    const { id } = await addUnpaidInvoice(salon, { customerId: ids.customer, total: 500_000 });
    return {
      collection: 'creditNotes',
      required: { id, lines: [{ index: 0, qty: 1 }], reason: 'Rash' },
      optionalInItems: { lines: { restock: true } },
    };
  },

  async collectDebt({ salon, ids }) {
    await addUnpaidInvoice(salon, { customerId: ids.customer, total: 500_000 });
    return { collection: 'debtCollections', required: { customerId: ids.customer, method: 'cash', amount: 500_000 } };
  },

  addCashEntry: ({ today }) => ({
    collection: 'cashEntries',
    required: { type: 'expense', category: 'Laundry', amount: 150_000, account: 'drawer' },
    optional: { note: 'Towels', day: today },
  }),

  saveTimeEntry: async ({ salon }) => ({
    collection: 'timeEntries',
    required: {
      staffId: await addStaff(salon),
      clockIn: salon.clock.now - 8 * HOUR_MS,
      clockOut: salon.clock.now,
      reason: 'Forgot to clock',
    },
    optional: { id: null },
  }),

  payPayroll: async ({ salon, today }) => ({
    collection: 'payrolls',
    required: { staffId: await addStaff(salon, { baseRate: 9_000_000 }), month: getMonth(today), account: 'bank' },
  }),

  saveCampaign: () => ({
    collection: 'campaigns',
    required: { channel: 'email', filter: {}, body: 'Hello {name}' },
    optional: { id: null, subject: 'Spring offers' },
  }),
};
