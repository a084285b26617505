import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DeviceCalendar } from '../../services/calendar-service.ts';
import { useServices } from '../../services/services.ts';

/** The writable calendars, or null without the permission. Reloads on return from Settings. */
export function useDeviceCalendars(): UseQueryResult<DeviceCalendar[] | null> {
  const { calendar } = useServices();
  return useQuery({
    queryKey: ['deviceCalendars'],
    queryFn: async () =>
      (await calendar.hasPermission()) ? calendar.listWritableCalendars() : null,
    refetchOnWindowFocus: true,
  });
}
