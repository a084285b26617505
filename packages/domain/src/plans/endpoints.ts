import { object } from 'yup';

import type { Entitlement } from './entitlement.ts';
import { planLimits, type Plan } from './plan.ts';
import { STORES } from './products.ts';
import { declareResponse, type Endpoint } from '../api/endpoint.ts';
import type { AiUsage } from '../assistant/ai-usage.ts';
import { SECOND_MS } from '../time/durations.ts';
import {
  createArrayField,
  createEnumField,
  createRequiredTextField,
  idField,
} from '../validation/fields.ts';

export interface PlanUsage {
  aiUsage: AiUsage;
  usedStorageBytes: number;
  entitlement: Entitlement | null;
}

export interface PurchaseVerification {
  /** False if the subscription has expired, was refunded or is not paid yet. */
  isActive: boolean;
  /** The caller's plan after the verification. */
  plan: Plan;
}

export const planEndpoints = {
  getPlanUsage: {
    method: 'GET',
    path: '/v1/account/plan-usage',
    access: 'user',
    response: declareResponse<PlanUsage>(),
  },
  setActiveChildren: {
    method: 'PUT',
    path: '/v1/account/active-children',
    access: 'user',
    body: object({ childIds: createArrayField(idField, planLimits.pro.childCount).min(1) }),
  },
  /** `receipt` is Apple's signed transaction or Google's purchase token. */
  verifyPurchase: {
    method: 'POST',
    path: '/v1/purchases',
    access: 'user',
    body: object({ store: createEnumField(STORES), receipt: createRequiredTextField(20_000) }),
    response: declareResponse<PurchaseVerification>(),
    timeoutMs: 30 * SECOND_MS,
  },
  receiveAppStoreNotification: {
    method: 'POST',
    path: '/v1/store-notifications/app-store',
    access: 'unrestricted',
    body: object({ signedPayload: createRequiredTextField(60_000) }),
  },
  receiveGooglePlayNotification: {
    method: 'POST',
    path: '/v1/store-notifications/google-play',
    access: 'unrestricted',
    body: object({ message: object({ data: createRequiredTextField(10_000) }).required() }),
  },
} satisfies Record<string, Endpoint>;
