import type { CalendarService } from '../services/calendar-service.ts';

export function createCalendarService(): CalendarService {
  return {};
}
