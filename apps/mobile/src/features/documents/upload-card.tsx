import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { deleteUpload } from './queries.ts';
import { useRunningAttempt, useUploadStarter, type UploadAttempt } from './upload-attempts.ts';
import { errorMessages } from '../../api/error-messages.ts';
import type { DocumentUpload } from '../../database/tables/documents.ts';
import { useSelectedChild } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ConfirmSheet } from '../../ui/confirm-sheet.tsx';
import { Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';

function RunningUpload({ attempt }: { attempt: UploadAttempt }): ReactElement {
  const fraction = useStore(attempt.progress);
  return (
    <>
      <ProgressBar label="Uploading" fraction={fraction} />
      <Button variant="text" label="Stop" onPress={() => attempt.abortController.abort()} />
    </>
  );
}

function UpgradePrompt(): ReactElement {
  const { isOwner } = useSelectedChild();
  if (!isOwner) return <Text>{"The record's owner can upgrade for more room."}</Text>;

  return (
    <Button
      icon="star-outline"
      label="Upgrade for more room"
      onPress={() => router.navigate('/plans?limit=storage')}
    />
  );
}

function FailedUpload({ upload }: { upload: DocumentUpload }): ReactElement {
  const { database, invalidateTables } = useSession();
  const startUpload = useUploadStarter();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { documentId, errorCode } = upload;

  return (
    <>
      <Badge tone="caution" icon="cloud-off-outline" label="Not uploaded" />
      <Text>{errorCode ? errorMessages[errorCode] : "This upload didn't finish."}</Text>
      {errorCode === 'STORAGE_QUOTA_EXCEEDED' && <UpgradePrompt />}
      <Row isWrapping>
        <Button label="Try again" isFlexible onPress={() => startUpload(upload)} />
        <Button
          variant="text"
          label="Remove"
          isFlexible
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </Row>
      {isConfirmingRemoval && (
        <ConfirmSheet
          title="Remove this upload?"
          message="It isn't in the vault yet. A photo taken in this app has no other copy."
          confirmLabel="Remove upload"
          isDestructive
          onDismiss={() => setIsConfirmingRemoval(false)}
          onConfirm={async () => {
            await deleteUpload(database, documentId);
            await invalidateTables(['documentUploads']);
          }}
        />
      )}
    </>
  );
}

export function UploadCard({ upload }: { upload: DocumentUpload }): ReactElement {
  const attempt = useRunningAttempt(upload.documentId);
  return (
    <Card>
      <Text variant="title">{upload.title}</Text>
      {attempt ? <RunningUpload attempt={attempt} /> : <FailedUpload upload={upload} />}
    </Card>
  );
}
