import { array, object, type InferType } from 'yup';

import {
  COLLECTION_NAMES,
  WRITABLE_COLLECTION_NAMES,
  type CollectionName,
  type WritableCollectionName,
} from './collections.ts';
import type { VersionedRecord } from './record.ts';
import { declareResponse, type Endpoint } from '../api/endpoint.ts';
import type { ErrorCode } from '../api/errors.ts';
import { MEGABYTE } from '../bytes/units.ts';
import { childParamsSchema } from '../children/child.ts';
import { createArrayField, createIntegerField, idField } from '../validation/fields.ts';

export const MAXIMUM_PUSH_RECORD_COUNT = 500;
export const MAXIMUM_PULL_RECORD_COUNT = 2000;
/** The `limit` with which the app pulls. */
export const PULL_PAGE_SIZE = 1000;

/** The WebSocket of change messages. Its subprotocols are "bearer" and the access token. */
export const CHANGES_PATH = '/v1/changes';

const versionField = createIntegerField(0, Number.MAX_SAFE_INTEGER);

/** The version of the stored row that a pushed record may replace. 0 means no row. */
const expectedVersionSchema = object({ id: idField, version: versionField });

export type ExpectedVersion = InferType<typeof expectedVersionSchema>;

/** The stored `record` is older than the pushed one, but not of the expected version. */
export interface PushConflict {
  id: string;
  status: 'conflict';
  record: VersionedRecord;
  /** Whether `record` is unchanged since a backup was restored. */
  isFromBackup: boolean;
}

export type PushResult =
  /** `record` is the stored row. */
  | { id: string; status: 'applied' | 'superseded'; record: VersionedRecord }
  | PushConflict
  /** `id` is null when the pushed record has no valid id. */
  | { id: string | null; status: 'rejected'; errorCode: ErrorCode; message: string };

export interface PullResponse {
  records: VersionedRecord[];
  cursor: number;
  hasMore: boolean;
}

const pullEndpoint = {
  method: 'GET',
  access: 'user',
  params: childParamsSchema,
  query: object({
    cursor: versionField.optional(),
    limit: createIntegerField(1, MAXIMUM_PULL_RECORD_COUNT).optional(),
  }),
  response: declareResponse<PullResponse>(),
} as const;

const pushEndpoint = {
  method: 'POST',
  access: 'user',
  params: childParamsSchema,
  body: object({
    // Each record is validated separately, so that an invalid one does not block the others.
    records: array().defined().max(MAXIMUM_PUSH_RECORD_COUNT),
    expectedVersions: createArrayField(expectedVersionSchema, MAXIMUM_PUSH_RECORD_COUNT).optional(),
  }),
  maximumBodyBytes: 10 * MEGABYTE,
  response: declareResponse<{ results: PushResult[] }>(),
} as const;

function getCollectionPath(collectionName: CollectionName): string {
  const pathSegment = collectionName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  return `/v1/children/:childId/${pathSegment}`;
}

export function getPullEndpoint(
  collectionName: CollectionName,
): typeof pullEndpoint & { path: string } {
  return { ...pullEndpoint, path: getCollectionPath(collectionName) };
}

export function getPushEndpoint(
  collectionName: WritableCollectionName,
): typeof pushEndpoint & { path: string } {
  return { ...pushEndpoint, path: getCollectionPath(collectionName) };
}

export const syncEndpoints = Object.fromEntries([
  ...COLLECTION_NAMES.map((name) => [`pull:${name}`, getPullEndpoint(name)]),
  ...WRITABLE_COLLECTION_NAMES.map((name) => [`push:${name}`, getPushEndpoint(name)]),
]) as Record<`pull:${CollectionName}` | `push:${WritableCollectionName}`, Endpoint>;
