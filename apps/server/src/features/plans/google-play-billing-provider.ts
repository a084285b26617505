import type { Entitlement } from '@care/domain/plans/entitlement';
import { isProductId } from '@care/domain/plans/products';
import { addMilliseconds, HOUR_MS } from '@care/domain/time/durations';
import {
  androidpublisher,
  auth,
  type androidpublisher_v3,
  type MethodOptions,
} from '@googleapis/androidpublisher';
import { createRemoteJWKSet, jwtVerify, type JWTVerifyGetKey } from 'jose';

import {
  createStoreError,
  STORE_TIMEOUT_MS,
  type BillingProvider,
  type NotificationResult,
  type StoreNotification,
  type StoreReceipt,
  type StoreSubscription,
  type SubscriptionKey,
} from './billing-provider.ts';

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const JWKS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const TOKEN_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
/** A purchase token becomes a URL path segment. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.:=-]{0,1999}$/;
const UNKNOWN_TOKEN_STATUS_CODES = [400, 404, 410];
/** A cancelled subscription stays paid until its `expiryTime`. */
const PAID_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const NEVER_PAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

/** A renewal can be reported after `expiryTime`. Until then, the plan would lapse and archive children. */
const RENEWAL_MARGIN_MS = HOUR_MS;

export interface GooglePlayOptions {
  packageName: string;
  /** This and the next field come from the JSON key of a service account with Play Console access. */
  clientEmail: string;
  privateKey: string;
  /** The audience of the Pub/Sub push subscription, which defaults to its endpoint's URL. */
  notificationAudience: string;
  /** The service account as which that push subscription authenticates. */
  notificationSenderEmail: string;
  jwksUrl?: string;
  /** Applies to the API and to the OAuth endpoint, whose fixed URL only an `adapter` can replace. */
  connectionOptions?: Pick<MethodOptions, 'adapter' | 'timeout'>;
}

type SubscriptionPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

interface DeveloperNotification {
  packageName?: string;
  subscriptionNotification?: { purchaseToken: string };
  voidedPurchaseNotification?: { purchaseToken: string };
}

interface RequestError {
  response?: { status: number; data?: { error?: { code?: number } } };
}

function createRequestFailure({ response }: RequestError): Error {
  return createStoreError('googlePlay', response?.status ?? 'NoResponse');
}

/** Reads the API's error body, because the OAuth endpoint also answers 400, for a revoked key. */
function isUnknownTokenError({ response }: RequestError): boolean {
  return UNKNOWN_TOKEN_STATUS_CODES.includes(response?.data?.error?.code ?? 0);
}

function parseNotification(payload: string): DeveloperNotification | null {
  try {
    return JSON.parse(Buffer.from(payload, 'base64').toString()) as DeveloperNotification | null;
  } catch {
    return null;
  }
}

function getEntitlement({
  subscriptionState,
  lineItems = [],
}: SubscriptionPurchase): Entitlement | null {
  if (!PAID_STATES.includes(subscriptionState ?? '')) return null;

  // A deferred plan change lists both products. The new one has no `expiryTime` until it starts.
  const entitlements = lineItems.flatMap(
    ({ productId, expiryTime, autoRenewingPlan }): Entitlement[] => {
      if (!expiryTime || !isProductId(productId)) return [];
      const isAutoRenewing = autoRenewingPlan?.autoRenewEnabled ?? false;
      const marginMs = isAutoRenewing ? RENEWAL_MARGIN_MS : 0;
      const expiresAt = addMilliseconds(expiryTime, marginMs).toISOString();
      return [{ store: 'googlePlay', productId, expiresAt, isAutoRenewing }];
    },
  );
  entitlements.sort((first, second) => second.expiresAt.localeCompare(first.expiresAt));
  return entitlements[0] ?? null;
}

function getPurchaserId(purchase: SubscriptionPurchase): string | null {
  return (
    purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers
      ?.obfuscatedExternalAccountId ??
    null
  );
}

/** A `subscriptionId` is the purchase token. */
export class GooglePlayBillingProvider implements BillingProvider {
  readonly #options: GooglePlayOptions;
  readonly #purchases: androidpublisher_v3.Resource$Purchases;
  readonly #getSigningKey: JWTVerifyGetKey;

  constructor(options: GooglePlayOptions) {
    this.#options = options;
    this.#purchases = androidpublisher({
      version: 'v3',
      // The app, Pub/Sub and the scheduled job each retry.
      retry: false,
      auth: new auth.JWT({
        email: options.clientEmail,
        key: options.privateKey,
        scopes: [PUBLISHER_SCOPE],
        transporterOptions: { timeout: STORE_TIMEOUT_MS, ...options.connectionOptions },
      }),
    }).purchases;
    this.#getSigningKey = createRemoteJWKSet(new URL(options.jwksUrl ?? JWKS_URL), {
      timeoutDuration: STORE_TIMEOUT_MS,
    });
  }

  /** A purchase token has no signature: `getSubscription` returns null for a forged one. */
  verifyReceipt({ store, receipt }: StoreReceipt): Promise<SubscriptionKey | null> {
    const isWellFormed = PURCHASE_TOKEN_PATTERN.test(receipt);
    return Promise.resolve(isWellFormed ? { store, subscriptionId: receipt } : null);
  }

  async verifyNotification({
    store,
    payload,
    authorizationHeader = '',
  }: StoreNotification): Promise<NotificationResult> {
    if (!(await this.#isAuthorizedSender(authorizationHeader))) return 'invalid';
    const notification = parseNotification(payload);
    if (!notification) return 'invalid';

    const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
    if (!event || notification.packageName !== this.#options.packageName) return 'ignored';
    return { store, subscriptionId: event.purchaseToken };
  }

  async getSubscription({ subscriptionId }: SubscriptionKey): Promise<StoreSubscription | null> {
    const purchase = await this.#fetchPurchase(subscriptionId);
    if (!purchase) return null;

    const entitlement = getEntitlement(purchase);
    const wasPaid = !NEVER_PAID_STATES.includes(purchase.subscriptionState ?? '');
    const isUnacknowledged = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      purchaserId: getPurchaserId(purchase),
      entitlement,
      isTestPurchase: Boolean(purchase.testPurchase),
      replacedSubscriptionId: wasPaid ? (purchase.linkedPurchaseToken ?? null) : null,
      acknowledgePurchase:
        entitlement && isUnacknowledged
          ? () => this.#acknowledgePurchase(subscriptionId, entitlement.productId)
          : undefined,
    };
  }

  async #fetchPurchase(token: string): Promise<SubscriptionPurchase | null> {
    const { packageName } = this.#options;
    try {
      return (await this.#purchases.subscriptionsv2.get({ packageName, token })).data;
    } catch (error) {
      if (isUnknownTokenError(error as RequestError)) return null;
      throw createRequestFailure(error as RequestError);
    }
  }

  /** Google refunds a purchase that is not acknowledged within three days. */
  async #acknowledgePurchase(token: string, productId: string): Promise<void> {
    const { packageName } = this.#options;
    try {
      await this.#purchases.subscriptions.acknowledge({
        packageName,
        subscriptionId: productId,
        token,
      });
    } catch (error) {
      throw createRequestFailure(error as RequestError);
    }
  }

  /** Also false while the signing keys are unreachable. Pub/Sub redelivers a refused message. */
  async #isAuthorizedSender(authorizationHeader: string): Promise<boolean> {
    const { notificationAudience, notificationSenderEmail } = this.#options;
    try {
      const { payload } = await jwtVerify(
        authorizationHeader.replace(/^Bearer /i, ''),
        this.#getSigningKey,
        {
          algorithms: ['RS256'],
          issuer: TOKEN_ISSUERS,
          audience: notificationAudience,
        },
      );
      return payload.email === notificationSenderEmail && payload.email_verified === true;
    } catch {
      return false;
    }
  }
}
