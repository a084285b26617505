// Each message follows the setting's name. None quotes the value, which can be a secret.
import { accessSync, constants, statSync } from 'node:fs';

import { emailField } from '@care/domain/auth/email';
import { identityToRecipient } from 'age-encryption';
import ipaddr from 'ipaddr.js';
import { string, type StringSchema } from 'yup';

import { readAppleKey, readCertificate, readServiceAccount } from './credential-files.ts';
import { isLoopbackUrl } from '../http/is-loopback-url.ts';

/** Accepts a value by returning a truthy result, and rejects it with a falsy one or an error. */
type CheckValue = (value: string) => unknown;

export function splitList(value = ''): string[] {
  return value === '' ? [] : value.split(',').map((item) => item.trim());
}

export function createSetting(requirement: string, checkValue: CheckValue): StringSchema {
  return string().test('setting', `must be ${requirement}`, async (value) => {
    try {
      return value === undefined || Boolean(await checkValue(value));
    } catch {
      return false;
    }
  });
}

function createListSetting(requirement: string, checkItem: CheckValue): StringSchema {
  return createSetting(`a comma-separated list of ${requirement}`, (value) =>
    splitList(value).every((item) => checkItem(item)),
  );
}

export function createChoiceSetting<Choice extends string>(
  choices: Choice[],
): StringSchema<Choice | undefined> {
  return string<Choice>().oneOf(choices, `must be one of ${choices.join(', ')}`);
}

export function createUrlSetting(schemes: string[]): StringSchema {
  return createSetting(
    `a URL that starts with ${schemes.join(' or ')}`,
    (value) => URL.canParse(value) && schemes.some((scheme) => value.startsWith(scheme)),
  );
}

function isSecureUrl(value: string): boolean {
  const { protocol } = new URL(value);
  return protocol === 'https:' || (protocol === 'http:' && isLoopbackUrl(value));
}

export const secureUrlSetting = createSetting('an HTTPS URL, or HTTP on loopback', isSecureUrl);

export const originSetting = createSetting(
  'an HTTPS origin without a path, such as https://care.example.com',
  (value) => isSecureUrl(value) && new URL(value).href === `${new URL(value).origin}/`,
);

export const sentryDsnSetting = createSetting(
  'a DSN, such as https://key@sentry.example.com/1',
  (value) => isSecureUrl(value) && /\/\/\w+@.+\/\d+$/.test(value),
);

export const portSetting = createSetting(
  'an integer from 0 to 65535',
  (value) => /^\d+$/.test(value) && Number(value) <= 65_535,
);

export const emailSetting = createSetting('an e-mail address', (value) =>
  emailField.isValidSync(value),
);

export const senderSetting = createSetting('an e-mail address or "Name <address>"', (value) =>
  emailField.isValidSync(/<(.+)>$/.exec(value)?.[1] ?? value),
);

export const prefixesSetting = createListSetting('CIDR prefixes, such as 10.0.0.0/8', (prefix) =>
  ipaddr.parseCIDR(prefix),
);

export const proxiesSetting = createListSetting(
  'IP addresses or CIDR prefixes other than /0',
  (proxy) => ipaddr.isValid(proxy) || ipaddr.parseCIDR(proxy)[1] > 0,
);

export const directorySetting = createSetting('the path of an existing directory', (path) =>
  statSync(path).isDirectory(),
);

// It is not created here: that would hide a volume that failed to mount.
export const writableDirectorySetting = createSetting(
  'the path of an existing, writable directory',
  (path) => {
    accessSync(path, constants.W_OK);
    return statSync(path).isDirectory();
  },
);

export const ageIdentitySetting = createSetting(
  'an age identity from "npm run generate-keys"',
  identityToRecipient,
);

export const appleIdSetting = createSetting('10 capital letters or digits', (value) =>
  /^[A-Z\d]{10}$/.test(value),
);

export const appleKeySetting = createSetting('the path of a .p8 private key', readAppleKey);

export const certificatesSetting = createListSetting('paths of certificates', readCertificate);

export const fingerprintsSetting = createListSetting(
  'SHA-256 fingerprints in colon-separated, upper-case hex',
  (fingerprint) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(fingerprint),
);

export const serviceAccountSetting = createSetting(
  "the path of a service account's JSON key",
  readServiceAccount,
);
