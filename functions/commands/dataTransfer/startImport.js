import { startImportSchema } from '../../domain/dataImport/schemas.js';
import { logActivity } from '../../pipeline/logActivity.js';

export default {
  schema: startImportSchema,
  permission: 'manageBusiness',

  execute(context) {
    const { store, caller, input, now } = context;
    const id = store.create('imports', {
      ...input,
      status: 'importing',
      processedCount: 0,
      importedCount: 0,
      at: now,
      byStaffId: caller.id,
      undoCursor: null,
      removedCount: 0,
      keptCount: 0,
      keptIds: [],
    });
    logActivity(context, { action: 'import', summary: `Imported ${input.kind} from ${input.fileName}` });
    return { id };
  },
};
