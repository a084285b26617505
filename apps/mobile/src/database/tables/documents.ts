export interface DocumentTables {}

export const documentTableStatements: string[] = [];
