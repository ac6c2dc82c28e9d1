import { emptyInputSchema } from '../../domain/fieldSchemas.js';

export default {
  schema: emptyInputSchema,
  permission: 'member',
  isQuery: true,

  execute: ({ now }) => ({ now }),
};
