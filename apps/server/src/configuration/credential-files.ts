import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { object, string } from 'yup';

interface ServiceAccount {
  projectId: string;
  clientEmail: string;
  privateKey: string;
}

const serviceAccountSchema = object({
  project_id: string().required(),
  client_email: string().required(),
  private_key: string().required(),
});

function requireKeyType(privateKey: string, keyType: 'ec' | 'rsa'): string {
  if (createPrivateKey(privateKey).asymmetricKeyType !== keyType) {
    throw new Error(`The private key must have keyType=${keyType}`);
  }
  return privateKey;
}

/** Returns the PEM text of a .p8 file. */
export function readAppleKey(path: string): string {
  return requireKeyType(readFileSync(path, 'utf8'), 'ec');
}

/** Reads a certificate in DER or PEM, and returns it in DER. */
export function readCertificate(path: string): Buffer {
  return new X509Certificate(readFileSync(path)).raw;
}

/** Reads the JSON key of a Google service account. */
export function readServiceAccount(path: string): ServiceAccount {
  const fields = serviceAccountSchema.validateSync(JSON.parse(readFileSync(path, 'utf8')));
  return {
    projectId: fields.project_id,
    clientEmail: fields.client_email,
    privateKey: requireKeyType(fields.private_key, 'rsa'),
  };
}
