import { z } from 'zod';

export default {
  schema: z.strictObject({}),
  permission: 'member',
  isQuery: true,

  execute: ({ now }) => ({ now }),
};
