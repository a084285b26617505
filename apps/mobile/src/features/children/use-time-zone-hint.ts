import { getTimeZoneLabel } from '@care/domain/time/format';

import { useServices } from '../../services/services.ts';
import { useSelectedChild } from '../../session/account-context.ts';

/** Names the child's time zone when the device is in another. */
export function useTimeZoneHint(): string | undefined {
  const { timeZone } = useSelectedChild();
  const { getDeviceTimeZone } = useServices();
  return getDeviceTimeZone() === timeZone ? undefined : getTimeZoneLabel(timeZone);
}
