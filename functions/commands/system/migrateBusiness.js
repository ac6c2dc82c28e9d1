import { emptyInputSchema } from '../../domain/fieldSchemas.js';
import { assertCurrentFormat } from '../../migrations/currentFormat.js';

/** Resolves once the business has the current data format. For screens that read Firestore without a command. */
export default {
  schema: emptyInputSchema,
  permission: 'member',
  isQuery: true,

  execute({ business }) {
    assertCurrentFormat(business);
    return { dataFormatVersion: business.dataFormatVersion };
  },
};
