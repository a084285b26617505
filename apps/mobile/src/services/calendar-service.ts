export interface CalendarService {}
