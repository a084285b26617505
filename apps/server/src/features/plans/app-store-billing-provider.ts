import {
  APIException,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import type { Entitlement } from '@care/domain/plans/entitlement';
import { isProductId } from '@care/domain/plans/products';

import {
  AppStoreClient,
  type AppStoreClientOptions,
  type AppStoreEnvironment,
} from './app-store-client.ts';
import {
  createStoreError,
  type BillingProvider,
  type NotificationResult,
  type StoreNotification,
  type StoreReceipt,
  type StoreSubscription,
  type SubscriptionKey,
} from './billing-provider.ts';

/** App Review and TestFlight buy in the sandbox, with the production server. */
const ENVIRONMENTS: AppStoreEnvironment[] = [Environment.PRODUCTION, Environment.SANDBOX];

export interface AppStoreOptions extends AppStoreClientOptions {
  /** The app's numeric Apple ID in App Store Connect. */
  appAppleId: number;
  /** Apple's root certificates, in DER or PEM. */
  rootCertificates: Buffer[];
  /** Skips OCSP, which a self-made certificate chain cannot answer. */
  skipsRevocationCheck?: boolean;
}

function getEntitlement(
  status: Status | undefined,
  { productId, expiresDate, revocationDate }: JWSTransactionDecodedPayload,
  { gracePeriodExpiresDate, autoRenewStatus }: JWSRenewalInfoDecodedPayload,
): Entitlement | null {
  const isInGracePeriod = status === Status.BILLING_GRACE_PERIOD;
  if (status !== Status.ACTIVE && !isInGracePeriod) return null;
  const expiresAtMs = isInGracePeriod ? gracePeriodExpiresDate : expiresDate;
  if (!expiresAtMs || revocationDate || !isProductId(productId)) return null;

  return {
    store: 'appStore',
    productId,
    expiresAt: new Date(expiresAtMs).toISOString(),
    isAutoRenewing: autoRenewStatus === AutoRenewStatus.ON,
  };
}

/** A `subscriptionId` is "<environment>:<originalTransactionId>". */
export class AppStoreBillingProvider implements BillingProvider {
  readonly #verifiers: SignedDataVerifier[];
  readonly #clients: Map<string, AppStoreClient>;

  constructor(options: AppStoreOptions) {
    const { rootCertificates, skipsRevocationCheck, bundleId, appAppleId } = options;
    this.#verifiers = ENVIRONMENTS.map(
      (environment) =>
        new SignedDataVerifier(
          rootCertificates,
          !skipsRevocationCheck,
          environment,
          bundleId,
          appAppleId,
        ),
    );
    this.#clients = new Map(
      ENVIRONMENTS.map((environment) => [environment, new AppStoreClient(options, environment)]),
    );
  }

  async verifyReceipt({ store, receipt }: StoreReceipt): Promise<SubscriptionKey | null> {
    const transaction = await this.#decodeSignedData((verifier) =>
      verifier.verifyAndDecodeTransaction(receipt),
    );
    if (!transaction?.environment || !transaction.originalTransactionId) return null;
    return {
      store,
      subscriptionId: `${transaction.environment}:${transaction.originalTransactionId}`,
    };
  }

  async verifyNotification({ store, payload }: StoreNotification): Promise<NotificationResult> {
    const notification = await this.#decodeSignedData((verifier) =>
      verifier.verifyAndDecodeNotification(payload),
    );
    if (!notification) return 'invalid';

    const receipt = notification.data?.signedTransactionInfo;
    if (!receipt) return 'ignored';
    return (await this.verifyReceipt({ store, receipt })) ?? 'invalid';
  }

  async getSubscription({ subscriptionId }: SubscriptionKey): Promise<StoreSubscription | null> {
    const lastTransaction = await this.#fetchLastTransaction(subscriptionId);
    if (!lastTransaction) return null;

    const { status, signedTransactionInfo = '', signedRenewalInfo = '' } = lastTransaction;
    const transaction = await this.#decodeSignedData((verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransactionInfo),
    );
    const renewalInfo = await this.#decodeSignedData((verifier) =>
      verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo),
    );
    if (!transaction || !renewalInfo) throw createStoreError('appStore', 'InvalidSignature');

    return {
      purchaserId: transaction.appAccountToken?.toLowerCase() ?? null,
      entitlement: getEntitlement(status, transaction, renewalInfo),
      isTestPurchase: transaction.environment !== Environment.PRODUCTION,
      // A plan change within one subscription group keeps its originalTransactionId.
      replacedSubscriptionId: null,
    };
  }

  async #fetchLastTransaction(subscriptionId: string): Promise<LastTransactionsItem | undefined> {
    const [environment = '', transactionId = ''] = subscriptionId.split(':');
    try {
      const response = await this.#clients
        .get(environment)
        ?.getAllSubscriptionStatuses(transactionId);
      return response?.data
        ?.flatMap(({ lastTransactions = [] }) => lastTransactions)
        .find(({ originalTransactionId }) => originalTransactionId === transactionId);
    } catch (error) {
      const reason = error instanceof APIException ? error.httpStatusCode : 'NoResponse';
      if (reason === 404) return undefined;
      throw createStoreError('appStore', reason);
    }
  }

  /** Returns null unless the verifier of one environment accepts the data. */
  async #decodeSignedData<Payload>(
    decodePayload: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload | null> {
    for (const verifier of this.#verifiers) {
      try {
        return await decodePayload(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          throw createStoreError('appStore', 'RevocationCheckUnavailable');
        }
      }
    }
    return null;
  }
}
