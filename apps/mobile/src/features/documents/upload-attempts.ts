// An attempt is a mutation, so it continues after its screen closes and any screen can observe it.
import { endpoints } from '@care/domain/api/endpoints';
import { MAXIMUM_THUMBNAIL_LENGTH } from '@care/domain/documents/endpoints';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteUpload, getUploadContent, setUploadErrorCode } from './queries.ts';
import { uploadFile } from '../../api/file-transfers.ts';
import { reportUnexpectedError, RequestError } from '../../api/request-error.ts';
import type { DocumentUpload } from '../../database/tables/documents.ts';
import { useSession } from '../../session/session-context.ts';
import type { Session } from '../../session/session.ts';
import { showToast } from '../../ui/toast.tsx';

const MUTATION_KEY = ['documentUpload'];

export interface UploadAttempt {
  upload: DocumentUpload;
  /** The fraction of the file that has been sent. */
  progress: StoreApi<number>;
  abortController: AbortController;
}

async function runAttempt(
  { api, database, services, syncEngine }: Session,
  { upload, progress, abortController }: UploadAttempt,
): Promise<void> {
  const { childId, documentId, title, kind, docDate, thumbnailBase64 } = upload;
  const content = await getUploadContent(database, documentId);
  const isThumbnailTooLarge = (thumbnailBase64?.length ?? 0) > MAXIMUM_THUMBNAIL_LENGTH;

  const { uploadUrl } = await api.sendRequest(endpoints.createDocumentUpload, {
    params: { childId },
    body: {
      documentId,
      title,
      kind,
      docDate,
      sizeBytes: content.length,
      thumbnailBase64: isThumbnailTooLarge ? null : thumbnailBase64,
    },
  });
  if (uploadUrl !== null) {
    await uploadFile(services, uploadUrl, content, {
      signal: AbortSignal.any([abortController.signal, api.abortSignal]),
      onProgress: ({ transferredBytes }) => progress.setState(transferredBytes / content.length),
    });
  }

  await syncEngine.requestSync();
  await deleteUpload(database, documentId);
}

function getUploadErrorCode(error: unknown): DocumentUpload['errorCode'] {
  if (!(error instanceof RequestError)) return 'INTERNAL_ERROR';
  // Without its `reason`, REGION_BLOCKED would tell the user that they are outside Canada.
  return error.reason === 'vpn' ? 'UNREACHABLE' : error.errorCode;
}

async function recordFailure(
  { api, database, services }: Session,
  { upload, abortController }: UploadAttempt,
  error: unknown,
): Promise<void> {
  // The session has ended, so its database is closed.
  if (api.abortSignal.aborted) return;
  if (abortController.signal.aborted) return setUploadErrorCode(database, upload.documentId, null);

  await setUploadErrorCode(database, upload.documentId, getUploadErrorCode(error));
  reportUnexpectedError(services.errorReporter, error);
  showToast("A document didn't upload. It's waiting in the vault.");
}

/** Returns a function that starts an attempt for a stored upload. */
export function useUploadStarter(): (upload: DocumentUpload) => void {
  const session = useSession();
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (attempt: UploadAttempt) => runAttempt(session, attempt),
    onError: (error, attempt) => recordFailure(session, attempt, error),
    onSettled: () => session.invalidateTables(['documentUploads']),
  });

  return (upload) => {
    const runningCount = session.queryClient.isMutating({
      mutationKey: MUTATION_KEY,
      predicate: ({ state }) => getAttempt(state).upload.documentId === upload.documentId,
    });
    if (runningCount > 0) return;
    mutate({ upload, progress: createStore(() => 0), abortController: new AbortController() });
  };
}

function getAttempt(mutationState: { variables: unknown }): UploadAttempt {
  return mutationState.variables as UploadAttempt;
}

export function useRunningAttempt(documentId: string): UploadAttempt | undefined {
  const attempts = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => getAttempt(state),
  });
  return attempts.find(({ upload }) => upload.documentId === documentId);
}
