import { generateKeyPairSync } from 'node:crypto';

import { Status } from '@apple/app-store-server-library';
import { jwtVerify } from 'jose';
import { describe, expect, test } from 'vitest';

import { AppStoreBillingProvider } from './app-store-billing-provider.ts';
import { createAppStoreSigner } from '../../../test/app-store-signer.ts';
import { exportPrivateKey } from '../../../test/export-private-key.ts';
import { startStoreApi } from '../../../test/store-api.ts';

const store = 'appStore';
const EXPIRES_AT = '2027-03-01T00:00:00.000Z';
const APP_FIELDS = { bundleId: 'ca.childcarecompanion.app', appAppleId: 1234 };
const KEY = { store, subscriptionId: 'Production:1000' };
const TRANSACTION = {
  bundleId: APP_FIELDS.bundleId,
  environment: 'Production',
  originalTransactionId: '1000',
  productId: 'core_monthly',
  expiresDate: Date.parse(EXPIRES_AT),
  appAccountToken: '7e3fb20b-4cdb-47cc-936d-99d65f608138',
};

const signer = await createAppStoreSigner();
const untrustedSigner = await createAppStoreSigner();
const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

async function createProviderContext({ timeoutMs } = {}) {
  const api = await startStoreApi();
  const provider = new AppStoreBillingProvider({
    ...APP_FIELDS,
    issuerId: 'issuer-id',
    keyId: 'KEY1234567',
    privateKey: exportPrivateKey(apiKeys.privateKey),
    rootCertificates: [signer.rootCertificate],
    skipsRevocationCheck: true,
    connectionOptions: {
      timeoutMs,
      baseUrls: { Production: `${api.url}/production`, Sandbox: `${api.url}/sandbox` },
    },
  });

  async function getSubscription({
    status = Status.ACTIVE,
    transaction,
    renewalInfo,
    signPayload = signer.signPayload,
  } = {}) {
    const lastTransaction = {
      status,
      originalTransactionId: '1000',
      signedTransactionInfo: await signPayload({ ...TRANSACTION, ...transaction }),
      signedRenewalInfo: await signPayload({
        environment: 'Production',
        autoRenewStatus: 1,
        ...renewalInfo,
      }),
    };
    api.response = { statusCode: 200, body: { data: [{ lastTransactions: [lastTransaction] }] } };
    return provider.getSubscription(KEY);
  }

  return { api, provider, getSubscription };
}

describe('verifyReceipt', () => {
  test.each(['Production', 'Sandbox'])('accepts a transaction of %s', async (environment) => {
    const { provider } = await createProviderContext();
    const receipt = await signer.signPayload({ ...TRANSACTION, environment });

    expect(await provider.verifyReceipt({ store, receipt })).toEqual({
      store,
      subscriptionId: `${environment}:1000`,
    });
  });

  test.each([
    ['text that is not a JWS', () => 'receipt'],
    ['a chain with another root', () => untrustedSigner.signPayload(TRANSACTION)],
    ["another app's transaction", () => signer.signPayload({ ...TRANSACTION, bundleId: 'other' })],
    ['the Xcode environment', () => signer.signPayload({ ...TRANSACTION, environment: 'Xcode' })],
  ])('rejects %s', async (_name, createReceipt) => {
    const { provider } = await createProviderContext();

    expect(await provider.verifyReceipt({ store, receipt: await createReceipt() })).toBeNull();
  });

  test('rejects a payload that was changed after signing', async () => {
    const { provider } = await createProviderContext();
    const [header, , signature] = (await signer.signPayload(TRANSACTION)).split('.');
    const [, payload] = (
      await signer.signPayload({ ...TRANSACTION, productId: 'pro_yearly' })
    ).split('.');

    expect(
      await provider.verifyReceipt({ store, receipt: `${header}.${payload}.${signature}` }),
    ).toBeNull();
  });
});

describe('verifyNotification', () => {
  async function verifyNotification({ signPayload }, signedTransactionInfo) {
    const { provider } = await createProviderContext();
    const data = { ...APP_FIELDS, environment: 'Production', signedTransactionInfo };
    return provider.verifyNotification({ store, payload: await signPayload({ data }) });
  }

  test('returns the subscription of its transaction', async () => {
    expect(await verifyNotification(signer, await signer.signPayload(TRANSACTION))).toEqual(KEY);
  });

  test('ignores a notification without a transaction', async () => {
    expect(await verifyNotification(signer)).toBe('ignored');
  });

  test('rejects a chain with another root', async () => {
    expect(await verifyNotification(untrustedSigner, await signer.signPayload(TRANSACTION))).toBe(
      'invalid',
    );
  });
});

describe('getSubscription', () => {
  test('returns the purchaser and the entitlement of an active subscription', async () => {
    const { getSubscription } = await createProviderContext();

    expect(await getSubscription()).toEqual({
      purchaserId: TRANSACTION.appAccountToken,
      entitlement: {
        store,
        productId: 'core_monthly',
        expiresAt: EXPIRES_AT,
        isAutoRenewing: true,
      },
      isTestPurchase: false,
      replacedSubscriptionId: null,
    });
  });

  test('marks a sandbox transaction as a test purchase', async () => {
    const { getSubscription } = await createProviderContext();

    const subscription = await getSubscription({ transaction: { environment: 'Sandbox' } });

    expect(subscription.isTestPurchase).toBe(true);
  });

  test('authenticates with the In-App Purchase key', async () => {
    const { api, getSubscription } = await createProviderContext();

    await getSubscription();

    const token = api.requests[0].headers.authorization.replace('Bearer ', '');
    const { payload } = await jwtVerify(token, apiKeys.publicKey);
    expect(payload).toMatchObject({ iss: 'issuer-id', bid: APP_FIELDS.bundleId });
  });

  test('extends the entitlement to the end of a grace period', async () => {
    const { getSubscription } = await createProviderContext();
    const renewalInfo = { gracePeriodExpiresDate: Date.parse('2027-03-17') };

    const { entitlement } = await getSubscription({
      status: Status.BILLING_GRACE_PERIOD,
      renewalInfo,
    });

    expect(entitlement.expiresAt).toBe('2027-03-17T00:00:00.000Z');
  });

  test.each([
    ['an expired subscription', { status: Status.EXPIRED }],
    ['billing retry', { status: Status.BILLING_RETRY }],
    ['a revoked subscription', { status: Status.REVOKED }],
    ['a refunded transaction', { transaction: { revocationDate: Date.parse('2027-02-02') } }],
    ['an unknown product', { transaction: { productId: 'other' } }],
  ])('returns no entitlement for %s', async (_name, state) => {
    const { getSubscription } = await createProviderContext();

    expect((await getSubscription(state)).entitlement).toBeNull();
  });

  test('fails for a response that Apple did not sign', async () => {
    const { getSubscription } = await createProviderContext();

    await expect(getSubscription(untrustedSigner)).rejects.toThrow('reason=InvalidSignature');
  });

  test('returns null if the API of its environment does not know the subscription', async () => {
    const { api, provider } = await createProviderContext();
    api.response = { statusCode: 404, body: { errorCode: 4040010 } };

    expect(await provider.getSubscription({ store, subscriptionId: 'Sandbox:7' })).toBeNull();
    expect(api.requests).toMatchObject([{ path: '/sandbox/inApps/v1/subscriptions/7' }]);
  });

  test.each([401, 429, 500])('fails for status %i', async (statusCode) => {
    const { api, provider } = await createProviderContext();
    api.response = { statusCode };

    await expect(provider.getSubscription(KEY)).rejects.toMatchObject({
      errorCode: 'SERVICE_UNAVAILABLE',
    });
  });

  test('fails after the timeout', async () => {
    const { provider } = await createProviderContext({ timeoutMs: 50 });

    await expect(provider.getSubscription(KEY)).rejects.toThrow('reason=NoResponse');
  });
});
