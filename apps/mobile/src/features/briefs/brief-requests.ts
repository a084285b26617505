import { endpoints } from '@care/domain/api/endpoints';
import type { Brief, BriefRequest } from '@care/domain/briefs/brief';
import type { Child } from '@care/domain/children/child';
import type { DateRange } from '@care/domain/time/dates';

import { storeNarrative } from './narrative-queries.ts';
import { deleteBriefRow, insertBrief, type BriefKey } from './queries.ts';
import { getErrorMessage } from '../../api/error-messages.ts';
import { hasErrorCode, RequestError } from '../../api/request-error.ts';
import type { Session } from '../../session/session.ts';

/** The server writes the text and the device computes the figures, so both need the same records. */
async function requireSuccessfulSync({ syncEngine }: Session): Promise<void> {
  await syncEngine.requestSync();
  const { hasFailed, isOnline } = syncEngine.status.getState();
  if (hasFailed) {
    const errorCode = isOnline ? 'SERVICE_UNAVAILABLE' : 'UNREACHABLE';
    throw new RequestError(errorCode, 'The sync before an AI request failed');
  }
}

export function getGenerationErrorMessage(error: unknown): string {
  return hasErrorCode(error, 'AI_REFUSED')
    ? "The assistant couldn't write this. Try another period."
    : getErrorMessage(error);
}

export async function generateBrief(
  session: Session,
  child: Child,
  request: BriefRequest,
): Promise<Brief> {
  await requireSuccessfulSync(session);
  const brief = await session.api.sendRequest(endpoints.createBrief, {
    params: { childId: child.id },
    body: request,
  });
  await insertBrief(session.database, child, brief);
  await session.invalidateTables(['briefs']);
  return brief;
}

export async function generateNarrative(
  session: Session,
  child: Child,
  range: DateRange,
): Promise<void> {
  await requireSuccessfulSync(session);
  const narrative = await session.api.sendRequest(endpoints.createNarrative, {
    params: { childId: child.id },
    body: range,
  });
  await storeNarrative(session.database, child, range, narrative);
  await session.invalidateTables(['narratives']);
}

export async function deleteBrief({ api, database }: Session, key: BriefKey): Promise<void> {
  await api.sendRequest(endpoints.deleteBrief, {
    params: { childId: key.childId, briefId: key.id },
  });
  await deleteBriefRow(database, key);
}
