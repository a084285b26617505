// A WebAuthn authenticator on Web Crypto, for the server's tests, the app's tests and the preview.
import type {
  Assertion,
  Attestation,
  AuthenticationOptions,
  RegistrationOptions,
} from '@care/domain/passkeys/passkey';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredential: 0x40 };
const AAGUID = Array<number>(16).fill(0);
/** CBOR of `{fmt: "none", attStmt: {}, authData: …}`, up to the length byte of `authData`. */
const ATTESTATION_PREFIX = 'a363666d74646e6f6e656761747453746d74a068617574684461746158';
/** CBOR of a COSE ES256 key: the bytes before its x coordinate, and before its y coordinate. */
const COSE_KEY_PREFIXES = { x: 'a5010203262001215820', y: '225820' };

interface StoredCredential {
  credentialId: string;
  signBytes: (bytes: number[]) => Promise<ArrayBuffer>;
}

function decodeHex(hex: string): number[] {
  return (hex.match(/../g) ?? []).map((pair) => parseInt(pair, 16));
}

function encodeText(text: string): number[] {
  return [...new TextEncoder().encode(text)];
}

function encodeBase64Url(bytes: number[]): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

async function computeSha256(bytes: number[]): Promise<number[]> {
  return [...new Uint8Array(await crypto.subtle.digest('SHA-256', new Uint8Array(bytes)))];
}

/** Converts Web Crypto's concatenated `r` and `s` to the DER sequence that WebAuthn requires. */
function encodeDerSignature(signature: ArrayBuffer): number[] {
  const integers = [0, 32].flatMap((offset) => {
    const bytes = [...new Uint8Array(signature, offset, 32)];
    while (bytes[0] === 0) bytes.shift();
    if ((bytes[0] ?? 0) >= 0x80) bytes.unshift(0);
    return [0x02, bytes.length, ...bytes];
  });
  return [0x30, integers.length, ...integers];
}

export class SoftwareAuthenticator {
  readonly credentials: StoredCredential[] = [];
  /** Replaces the origin that iOS reports, "https://<relying party id>". */
  origin: string | null = null;
  isUserVerified = true;
  /** Below 256. A synced passkey always reports 0. */
  signatureCount = 0;

  async createAttestation({ challenge, rp }: RegistrationOptions): Promise<Attestation> {
    const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, false, ['sign']);
    const point = new Uint8Array(await crypto.subtle.exportKey('raw', publicKey));
    const idBytes = [...crypto.getRandomValues(new Uint8Array(16))];
    const authenticatorData = [
      ...(await this.#buildAuthenticatorData(rp.id, FLAGS.attestedCredential)),
      ...AAGUID,
      ...[0, idBytes.length, ...idBytes],
      ...[...decodeHex(COSE_KEY_PREFIXES.x), ...point.slice(1, 33)],
      ...[...decodeHex(COSE_KEY_PREFIXES.y), ...point.slice(33)],
    ];

    const credentialId = encodeBase64Url(idBytes);
    this.credentials.push({
      credentialId,
      signBytes: (bytes) => crypto.subtle.sign(ALGORITHM, privateKey, new Uint8Array(bytes)),
    });
    return {
      credentialId,
      clientDataJSON: encodeBase64Url(this.#buildClientData('webauthn.create', challenge, rp.id)),
      attestationObject: encodeBase64Url([
        ...decodeHex(ATTESTATION_PREFIX),
        authenticatorData.length,
        ...authenticatorData,
      ]),
    };
  }

  /** Signs with the newest credential. */
  async createAssertion({ challenge, rpId }: AuthenticationOptions): Promise<Assertion> {
    const credential = this.credentials.at(-1);
    if (!credential) throw new Error('The authenticator has no credential');

    const clientData = this.#buildClientData('webauthn.get', challenge, rpId);
    const authenticatorData = await this.#buildAuthenticatorData(rpId, 0);
    const signature = await credential.signBytes([
      ...authenticatorData,
      ...(await computeSha256(clientData)),
    ]);
    return {
      credentialId: credential.credentialId,
      clientDataJSON: encodeBase64Url(clientData),
      authenticatorData: encodeBase64Url(authenticatorData),
      signature: encodeBase64Url(encodeDerSignature(signature)),
    };
  }

  #buildClientData(type: string, challenge: string, rpId: string): number[] {
    return encodeText(
      JSON.stringify({ type, challenge, origin: this.origin ?? `https://${rpId}` }),
    );
  }

  async #buildAuthenticatorData(rpId: string, extraFlags: number): Promise<number[]> {
    const flags = FLAGS.userPresent | (this.isUserVerified ? FLAGS.userVerified : 0) | extraFlags;
    return [...(await computeSha256(encodeText(rpId))), flags, 0, 0, 0, this.signatureCount];
  }
}
