export interface BriefTables {}

export const briefTableStatements: string[] = [];
