export interface BriefTables {}
