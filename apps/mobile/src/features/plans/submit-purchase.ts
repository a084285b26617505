import { endpoints } from '@care/domain/api/endpoints';
import type { Plan } from '@care/domain/plans/plan';

import { hasErrorCode, RequestError } from '../../api/request-error.ts';
import type { StorePurchase } from '../../services/purchase-service.ts';
import type { Session } from '../../session/session.ts';

export type SubmissionResult =
  | { status: 'active'; plan: Plan }
  | { status: 'inactive' | 'otherAccount' | 'invalid' | 'unverified' };

/** Finishes `purchase` only after the server has recorded it, so the store keeps any other. */
export async function submitPurchase(
  { api, services }: Session,
  { receipt, finishPurchase }: StorePurchase,
): Promise<SubmissionResult> {
  try {
    const body = { store: services.purchases.store, receipt };
    const { isActive, plan } = await api.sendRequest(endpoints.verifyPurchase, { body });
    // The plan is granted by now, and purchaseListener retries an unfinished purchase.
    await finishPurchase().catch((error: unknown) => services.errorReporter.reportError(error));
    return isActive ? { status: 'active', plan } : { status: 'inactive' };
  } catch (error) {
    if (hasErrorCode(error, 'FORBIDDEN')) return { status: 'otherAccount' };
    if (hasErrorCode(error, 'INVALID_RECEIPT')) return { status: 'invalid' };
    if (error instanceof RequestError) return { status: 'unverified' };
    throw error;
  }
}
