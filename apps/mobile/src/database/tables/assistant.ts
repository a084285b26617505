export interface AssistantTables {}

export const assistantTableStatements: string[] = [];
