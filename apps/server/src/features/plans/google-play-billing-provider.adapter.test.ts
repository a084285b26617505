import { generateKeyPairSync } from 'node:crypto';
import { inspect } from 'node:util';

import { SignJWT } from 'jose';
import { describe, expect, test } from 'vitest';

import { GooglePlayBillingProvider } from './google-play-billing-provider.ts';
import { exportPrivateKey } from '../../../test/export-private-key.ts';
import { startStoreApi } from '../../../test/store-api.ts';

const store = 'googlePlay';
const packageName = 'ca.childcarecompanion.app';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${packageName}/purchases`;
const KEY = { store, subscriptionId: 'purchase.token-1' };
const EXPIRES_AT = '2027-03-01T00:00:00.000Z';
const LINE_ITEM = {
  productId: 'pro_monthly',
  expiryTime: EXPIRES_AT,
  autoRenewingPlan: { autoRenewEnabled: true },
};
const CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'https://care.example.com/v1/store-notifications/google-play',
  email: 'pubsub@care.example.com',
  email_verified: true,
};

const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const serviceAccountKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const TOKEN_BODY = { access_token: 'access-token', token_type: 'Bearer', expires_in: 3600 };
const FIXED_BODIES = {
  '/token': TOKEN_BODY,
  '/oauth2/v4/token': TOKEN_BODY,
  '/certs': { keys: [googleKeys.publicKey.export({ format: 'jwk' })] },
};

async function createProviderContext({ fixedBodies = FIXED_BODIES, ...connectionOptions } = {}) {
  const api = await startStoreApi(fixedBodies);
  const provider = new GooglePlayBillingProvider({
    packageName,
    clientEmail: 'billing@care.example.com',
    privateKey: exportPrivateKey(serviceAccountKeys.privateKey),
    notificationAudience: CLAIMS.aud,
    notificationSenderEmail: CLAIMS.email,
    jwksUrl: `${api.url}/certs`,
    connectionOptions: {
      ...connectionOptions,
      adapter: (request, sendRequest) =>
        sendRequest({ ...request, url: new URL(request.url.pathname, api.url), agent: undefined }),
    },
  });

  function getSubscription(overrides) {
    const body = {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      externalAccountIdentifiers: { obfuscatedExternalAccountId: 'user-1' },
      lineItems: [LINE_ITEM],
      ...overrides,
    };
    api.response = { statusCode: 200, body };
    return provider.getSubscription(KEY);
  }

  return { api, provider, getSubscription };
}

test.each([
  [KEY.subscriptionId, KEY],
  ['../token', null],
])('verifyReceipt of %s returns %o', async (receipt, expected) => {
  const { provider } = await createProviderContext();

  expect(await provider.verifyReceipt({ store, receipt })).toEqual(expected);
});

describe('getSubscription', () => {
  test('returns the purchaser and the entitlement of an active subscription', async () => {
    const { getSubscription } = await createProviderContext();

    expect(await getSubscription()).toEqual({
      purchaserId: 'user-1',
      entitlement: {
        store,
        productId: 'pro_monthly',
        expiresAt: expect.any(String),
        isAutoRenewing: true,
      },
      isTestPurchase: false,
      replacedSubscriptionId: null,
    });
  });

  test.each([
    [true, '2027-03-01T01:00:00.000Z'],
    [false, EXPIRES_AT],
  ])(
    'with autoRenewEnabled=%s, the entitlement lasts until %s',
    async (autoRenewEnabled, expected) => {
      const { getSubscription } = await createProviderContext();

      const { entitlement } = await getSubscription({
        lineItems: [{ ...LINE_ITEM, autoRenewingPlan: { autoRenewEnabled } }],
      });

      expect(entitlement.expiresAt).toBe(expected);
    },
  );

  test("marks a licence tester's purchase as a test purchase", async () => {
    const { getSubscription } = await createProviderContext();

    expect((await getSubscription({ testPurchase: {} })).isTestPurchase).toBe(true);
  });

  test('requests subscriptionsv2 with an access token', async () => {
    const { api, getSubscription } = await createProviderContext();

    await getSubscription();

    expect(api.requests).toMatchObject([
      {
        path: `${PURCHASES_PATH}/subscriptionsv2/tokens/purchase.token-1`,
        headers: { authorization: 'Bearer access-token' },
      },
    ]);
  });

  test.each([
    ['IN_GRACE_PERIOD', true],
    ['CANCELED', true],
    ['PENDING', false],
    ['ON_HOLD', false],
    ['PAUSED', false],
    ['EXPIRED', false],
  ])('the state %s has an entitlement: %s', async (state, expected) => {
    const { getSubscription } = await createProviderContext();

    const { entitlement } = await getSubscription({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });

    expect(entitlement !== null).toBe(expected);
  });

  test.each([
    [undefined, 'pro_monthly'],
    ['2027-04-01T00:00:00Z', 'core_monthly'],
  ])('a deferred downgrade with expiryTime=%s grants %s', async (expiryTime, expected) => {
    const { getSubscription } = await createProviderContext();

    const { entitlement } = await getSubscription({
      lineItems: [LINE_ITEM, { productId: 'core_monthly', expiryTime }],
    });

    expect(entitlement.productId).toBe(expected);
  });

  test.each([
    ['ACTIVE', 'old-token'],
    ['PENDING', null],
    ['PENDING_PURCHASE_CANCELED', null],
  ])('a plan change in the state %s replaces %s', async (state, expected) => {
    const { getSubscription } = await createProviderContext();

    const subscription = await getSubscription({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      linkedPurchaseToken: 'old-token',
    });

    expect(subscription.replacedSubscriptionId).toBe(expected);
  });

  test('finds the purchaser of a resubscription made in the store', async () => {
    const { getSubscription } = await createProviderContext();
    const expiredExternalAccountIdentifiers = { obfuscatedExternalAccountId: 'user-2' };

    const { purchaserId } = await getSubscription({
      externalAccountIdentifiers: undefined,
      outOfAppPurchaseContext: { expiredExternalAccountIdentifiers },
    });

    expect(purchaserId).toBe('user-2');
  });

  test('can acknowledge a new purchase', async () => {
    const { api, getSubscription } = await createProviderContext();
    const subscription = await getSubscription({
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    });

    await subscription.acknowledgePurchase();

    expect(api.requests[1]).toMatchObject({
      method: 'POST',
      path: `${PURCHASES_PATH}/subscriptions/pro_monthly/tokens/purchase.token-1:acknowledge`,
    });
  });

  test.each([400, 404, 410])('returns null for status %i', async (statusCode) => {
    const { api, provider } = await createProviderContext();
    api.response = { statusCode, body: { error: { code: statusCode, message: 'Invalid Value' } } };

    expect(await provider.getSubscription(KEY)).toBeNull();
  });

  test('fails, rather than rejecting the token, if OAuth refuses the service account', async () => {
    const { api, provider } = await createProviderContext({ fixedBodies: {} });
    api.response = { statusCode: 400, body: { error: 'invalid_grant' } };

    await expect(provider.getSubscription(KEY)).rejects.toThrow('reason=400');
  });

  test.each([403, 503])('fails for status %i, without quoting the token', async (statusCode) => {
    const { api, provider } = await createProviderContext();
    api.response = { statusCode, body: { error: { code: statusCode } } };

    const error = await provider.getSubscription(KEY).catch((reason) => reason);

    expect(error.message).toContain(`reason=${statusCode}`);
    expect(inspect(error)).not.toContain(KEY.subscriptionId);
  });

  test('fails after the timeout', async () => {
    const { provider } = await createProviderContext({ timeout: 300 });

    await expect(provider.getSubscription(KEY)).rejects.toThrow('reason=NoResponse');
  });
});

describe('verifyNotification', () => {
  const event = { purchaseToken: KEY.subscriptionId };

  async function verifyNotification({
    notification = { subscriptionNotification: event },
    claims,
    keys = googleKeys,
  }) {
    const { provider } = await createProviderContext();
    const token = await new SignJWT({ ...CLAIMS, ...claims })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(keys.privateKey);
    const payload = Buffer.from(JSON.stringify({ packageName, ...notification })).toString(
      'base64',
    );
    return provider.verifyNotification({ store, payload, authorizationHeader: `Bearer ${token}` });
  }

  test.each(['subscriptionNotification', 'voidedPurchaseNotification'])(
    'returns the subscription of a %s',
    async (field) => {
      expect(await verifyNotification({ notification: { [field]: event } })).toEqual(KEY);
    },
  );

  test.each([
    ['a test', { testNotification: {} }],
    ['another app', { packageName: 'other', subscriptionNotification: event }],
  ])('ignores the notification of %s', async (_name, notification) => {
    expect(await verifyNotification({ notification })).toBe('ignored');
  });

  test.each([
    ['another signing key', { keys: serviceAccountKeys }],
    ['another issuer', { claims: { iss: 'https://other.example.com' } }],
    ['another audience', { claims: { aud: 'other' } }],
    ['another sender', { claims: { email: 'other@example.com' } }],
    ['an unverified sender', { claims: { email_verified: false } }],
    ['a past expiry', { claims: { exp: 1 } }],
  ])('rejects a bearer token with %s', async (_name, options) => {
    expect(await verifyNotification(options)).toBe('invalid');
  });
});
