export interface CalendarTables {}

export const calendarTableStatements: string[] = [];
