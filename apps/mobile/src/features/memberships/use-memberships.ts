import { endpoints } from '@care/domain/api/endpoints';
import type { Membership } from '@care/domain/memberships/membership';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../../session/session-context.ts';
import type { Session } from '../../session/session.ts';
import { useRefetchAfterSync } from '../../session/use-refetch-after-sync.ts';

const QUERY_NAME = 'memberships';

export function refetchMemberships({ queryClient }: Session): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });
}

/** Reads the server, and again after each sync, which is how a change message reaches the screen. */
export function useMemberships(childId: string): UseQueryResult<Membership[]> {
  const { api } = useSession();
  const membershipsQuery = useQuery({
    queryKey: [QUERY_NAME, childId],
    queryFn: () => api.sendRequest(endpoints.listMemberships, { params: { childId } }),
    select: ({ memberships }) => memberships,
  });
  useRefetchAfterSync(membershipsQuery);
  return membershipsQuery;
}
