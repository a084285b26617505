import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { DeviceCalendar } from '../../services/calendar-service.ts';
import { useServices } from '../../services/services.ts';

/** The writable calendars, or null without the permission. Reloads on return from Settings. */
export function useDeviceCalendars(): UseQueryResult<DeviceCalendar[] | null> {
  const { calendar } = useServices();
  const calendarsQuery = useQuery({
    queryKey: ['deviceCalendars'],
    queryFn: async () =>
      (await calendar.hasPermission()) ? calendar.listWritableCalendars() : null,
  });

  const { refetch } = calendarsQuery;
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return calendarsQuery;
}
