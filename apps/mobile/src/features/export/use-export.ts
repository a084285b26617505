import { endpoints } from '@care/domain/api/endpoints';
import { getArchiveName } from '@care/domain/export/file-names';
import { getLocalDate } from '@care/domain/time/time-zones';
import { useEffect, useRef, useState } from 'react';

import { downloadScopedFile } from '../../api/file-transfers.ts';
import { useSession } from '../../session/session-context.ts';

export type ExportState =
  | { status: 'idle' | 'preparing' }
  | { status: 'downloading'; transferredBytes: number; estimatedBytes: number }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; uri: string };

interface ExportControls {
  state: ExportState;
  startExport: () => void;
  cancelExport: () => void;
}

/** Downloads the archive to a temporary file, which is deleted when the component unmounts. */
export function useExport(): ExportControls {
  const { api, clock, services, syncEngine } = useSession();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function downloadArchive(signal: AbortSignal): Promise<void> {
    // The server builds the archive, so it first needs this device's pending writes.
    await syncEngine.requestSync();
    if (signal.aborted) return;

    const { downloadUrl, estimatedBytes } = await api.sendRequest(endpoints.createExportUrl, {});
    const fileName = getArchiveName(getLocalDate(clock.getTime(), services.getDeviceTimeZone()));
    const uri = await downloadScopedFile(services, downloadUrl, fileName, {
      signal,
      onProgress: ({ transferredBytes }) => {
        if (!signal.aborted) setState({ status: 'downloading', transferredBytes, estimatedBytes });
      },
    });

    setState({ status: 'ready', uri });
  }

  function cancelExport(): void {
    abortControllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  function startExport(): void {
    cancelExport();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;

    setState({ status: 'preparing' });
    downloadArchive(signal).catch((error: unknown) => {
      if (!signal.aborted) setState({ status: 'failed', error });
    });
  }

  return { state, startExport, cancelExport };
}
