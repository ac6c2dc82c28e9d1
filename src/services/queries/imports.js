export const IMPORTS_QUERY = { collection: 'imports', orderBy: [['at', 'desc']] };
