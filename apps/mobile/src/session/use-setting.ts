import type { UseQueryResult } from '@tanstack/react-query';

import type { Session } from './session.ts';
import { useLocalQuery } from './use-local-query.ts';
import { getSetting, setSetting, type Setting } from '../database/settings.ts';

export function useSetting<Value>(setting: Setting<Value>): UseQueryResult<Value> {
  return useLocalQuery({
    key: ['setting', setting.key],
    tables: ['settings'],
    runQuery: (database) => getSetting(database, setting),
  });
}

/** Stores `value`, and reloads the screens that read a setting. */
export async function saveSetting<Value>(
  { database, invalidateTables }: Session,
  setting: Setting<Value>,
  value: NoInfer<Value>,
): Promise<void> {
  await setSetting(database, setting, value);
  await invalidateTables(['settings']);
}
