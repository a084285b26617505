import type { UseQueryResult } from '@tanstack/react-query';

import { getSetting, setSetting, type Setting } from '../../database/settings.ts';
import type { Session } from '../../session/session.ts';
import { useLocalQuery } from '../../session/use-local-query.ts';

const appLockSetting: Setting<boolean> = { key: 'isAppLockEnabled', defaultValue: false };

export function useAppLockSetting(): UseQueryResult<boolean> {
  return useLocalQuery({
    key: [appLockSetting.key],
    tables: ['settings'],
    runQuery: (database) => getSetting(database, appLockSetting),
  });
}

export async function setAppLockEnabled(session: Session, isEnabled: boolean): Promise<void> {
  await setSetting(session.database, appLockSetting, isEnabled);
  await session.invalidateTables(['settings']);
}
