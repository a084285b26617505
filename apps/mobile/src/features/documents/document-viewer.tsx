import type { Document } from '@care/domain/documents/document';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDocumentDownload } from './use-document-download.ts';
import { ZoomableImage } from './zoomable-image.tsx';
import { getErrorMessage } from '../../api/error-messages.ts';
import { useServices } from '../../services/services.ts';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { ScrollContent } from '../../ui/screen.tsx';
import { EmptyState, ErrorState } from '../../ui/states.tsx';
import { useAppTheme } from '../../ui/theme.ts';
import { useAction } from '../../ui/use-action.ts';

function FileContent({ document, uri }: { document: Document; uri: string }): ReactElement {
  const { PdfViewer } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <ScrollContent>
        <EmptyState
          icon="file-lock-outline"
          title="We can't show this file here"
          message="It may need a password. Use Share to open it in another app."
        />
      </ScrollContent>
    );
  }
  if (document.mimeType === 'application/pdf') {
    return <PdfViewer uri={uri} onError={() => setHasFailed(true)} />;
  }
  return <ZoomableImage uri={uri} label={document.title} onError={() => setHasFailed(true)} />;
}

export function DocumentViewer({
  document,
  onRetry,
}: {
  document: Document;
  onRetry: () => void;
}): ReactElement {
  const { colors } = useAppTheme();
  const { files } = useServices();
  const download = useDocumentDownload(document);
  const shareAction = useAction((uri: string) => files.shareFile(uri, document.mimeType));

  if (download.status === 'failed') {
    return (
      <ScrollContent>
        <ErrorState message={getErrorMessage(download.error)} onRetry={onRetry} />
      </ScrollContent>
    );
  }
  if (download.status === 'downloading') {
    return (
      <Column isPadded>
        <ProgressBar label="Opening" fraction={download.fraction} />
      </Column>
    );
  }

  return (
    <>
      <View style={[styles.content, { backgroundColor: colors.surfaceVariant }]}>
        <FileContent document={document} uri={download.uri} />
      </View>
      <Column isPadded>
        <Button
          variant="filled"
          icon="share-variant-outline"
          label="Share"
          onPress={() => shareAction.run(download.uri)}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, overflow: 'hidden' } });
