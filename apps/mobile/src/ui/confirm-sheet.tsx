import type { ReactElement } from 'react';

import { Button } from './button.tsx';
import { Column } from './layout.tsx';
import { Sheet } from './sheet.tsx';
import { Text } from './text.tsx';
import { useSubmitAction } from './use-submit-action.tsx';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A rejection is shown in the sheet, which stays open. */
  onConfirm: () => Promise<void> | void;
  onDismiss: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onDismiss,
}: Props): ReactElement {
  const confirmAction = useSubmitAction(async () => onConfirm());

  // A running `onConfirm` cannot be cancelled, so the sheet stays until it has a result.
  function dismissSheet(): void {
    if (!confirmAction.isRunning) onDismiss();
  }

  return (
    <Sheet title={title} onDismiss={dismissSheet}>
      <Text>{message}</Text>
      {confirmAction.errorNotice}
      <Column>
        <Button
          variant={isDestructive ? 'destructive' : 'filled'}
          label={confirmLabel}
          isLoading={confirmAction.isRunning}
          onPress={confirmAction.run}
        />
        <Button
          variant="text"
          label={cancelLabel}
          isDisabled={confirmAction.isRunning}
          onPress={onDismiss}
        />
      </Column>
    </Sheet>
  );
}
