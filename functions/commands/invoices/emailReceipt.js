import { indexBy } from 'remeda';
import { reserveMessages } from '../../delivery/sendQuota.js';
import { RECEIPT_KINDS } from '../../domain/receipts/receiptKinds.js';
import { renderReceiptHtml } from '../../domain/receipts/renderReceiptHtml.js';
import { renderReceiptText } from '../../domain/receipts/renderReceiptText.js';
import { emailReceiptSchema } from '../../domain/receipts/schemas.js';
import { listStaff } from '../staff/listStaff.js';

export default {
  schema: emailReceiptSchema,
  permission: 'manageSales',
  listPrefetchIds: ({ input }) => ({ [RECEIPT_KINDS[input.kind].collection]: [input.id] }),

  async execute(context) {
    const { store, business, input, dependencies, afterCommit } = context;
    const { collection, buildReceipt } = RECEIPT_KINDS[input.kind];
    const record = await store.getRequired(collection, input.id);
    const [customer, staff] = await Promise.all([
      record.customerId && store.get('customers', record.customerId),
      listStaff(store),
      reserveMessages(context, 1),
    ]);
    const staffById = indexBy(staff, (member) => member.id);
    const receipt = buildReceipt(record, { business, customerName: customer?.name, staffById });

    afterCommit(async () => {
      const { error = null } = await dependencies.senders.email.send(
        input.email,
        renderReceiptText(receipt, business),
        {
          subject: `${receipt.title} from ${business.name}`,
          html: renderReceiptHtml(receipt, business),
          replyTo: business.email,
        },
      );
      return { sendError: error };
    });
    return { id: record.id };
  },
};
