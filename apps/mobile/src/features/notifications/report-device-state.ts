import type { Endpoint, EndpointInput } from '@care/domain/api/endpoint';

import { getSetting } from '../../database/settings.ts';
import type { Session } from '../../session/session.ts';
import { syncEpochSetting } from '../../sync/sync-epoch.ts';

/**
 * Sends a request that replaces state on the server, unless this session last sent the same
 * `input`. Nothing is persisted, so each launch and each sign-in sends it once.
 */
export async function reportDeviceState<Definition extends Endpoint>(
  { api, database, queryClient, syncEngine }: Session,
  endpoint: Definition,
  input: EndpointInput<Definition>,
): Promise<void> {
  const queryKey = ['reportedDeviceState', endpoint.path];
  // A new syncEpoch means a restored backup, which can hold an earlier value.
  const json = JSON.stringify({ input, syncEpoch: await getSetting(database, syncEpochSetting) });
  if (!syncEngine.status.getState().isOnline || queryClient.getQueryData(queryKey) === json) return;

  queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  // If the response is lost, the server holds either value.
  queryClient.setQueryData(queryKey, null);
  await api.sendRequest(endpoint, input);
  queryClient.setQueryData(queryKey, json);
}
