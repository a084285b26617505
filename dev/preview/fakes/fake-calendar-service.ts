import type { CalendarService } from '@care/mobile/src/services/calendar-service.ts';

export class FakeCalendarService implements CalendarService {}
