import { endpoints } from '@care/domain/api/endpoints';
import type { Document } from '@care/domain/documents/document';
import { getDocumentFileName } from '@care/domain/documents/file-names';
import { useEffect, useState } from 'react';

import { downloadScopedFile } from '../../api/file-transfers.ts';
import { useSession } from '../../session/session-context.ts';

type DownloadState =
  | { status: 'downloading'; fraction: number }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; uri: string };

/** Downloads `document` to a temporary file, which is deleted when the component unmounts. */
export function useDocumentDownload(document: Document): DownloadState {
  const { api, services } = useSession();
  const [state, setState] = useState<DownloadState>({ status: 'downloading', fraction: 0 });
  const { childId, id: documentId, sizeBytes } = document;
  const fileName = getDocumentFileName(document);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;

    async function downloadDocument(): Promise<void> {
      const params = { childId, documentId };
      const { downloadUrl } = await api.sendRequest(endpoints.createDocumentUrl, { params });
      const uri = await downloadScopedFile(services, downloadUrl, fileName, {
        signal,
        onProgress: ({ transferredBytes }) =>
          setState({ status: 'downloading', fraction: transferredBytes / sizeBytes }),
      });

      setState({ status: 'ready', uri });
    }

    downloadDocument().catch((error: unknown) => {
      if (!signal.aborted) setState({ status: 'failed', error });
    });
    return () => abortController.abort();
  }, [api, services, childId, documentId, fileName, sizeBytes]);

  return state;
}
