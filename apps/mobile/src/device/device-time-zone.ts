import { isTimeZone, ONTARIO_TIME_ZONE } from '@care/domain/time/time-zones';
import { getCalendars } from 'expo-localization';

export function getDeviceTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  // A device set to a fixed offset reports a name such as "GMT-05:00".
  return timeZone && isTimeZone(timeZone) ? timeZone : ONTARIO_TIME_ZONE;
}
