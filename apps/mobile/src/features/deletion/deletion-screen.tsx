import { CONFIRMATION_WORD, isDeletionConfirmed } from '@care/domain/deletion/confirmation';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { TextInput } from '../../ui/text-input.tsx';
import { Text } from '../../ui/text.tsx';
import { useSubmitAction } from '../../ui/use-submit-action.tsx';

const CONFIRMATION_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

interface DeletionProps {
  title: string;
  onDelete: () => Promise<void>;
}

function ConfirmationSheet({
  title,
  onDelete,
  onDismiss,
}: DeletionProps & { onDismiss: () => void }): ReactElement {
  const [typedText, setTypedText] = useState('');
  const deleteAction = useSubmitAction(onDelete);

  return (
    <Sheet title={`${title}?`} onDismiss={onDismiss}>
      <Text>This can’t be undone.</Text>
      <FieldFrame label={CONFIRMATION_LABEL}>
        <TextInput
          label={CONFIRMATION_LABEL}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldFrame>
      {deleteAction.errorNotice}
      <Button
        variant="destructive"
        label="Delete for good"
        isDisabled={!isDeletionConfirmed(typedText)}
        isLoading={deleteAction.isRunning}
        onPress={deleteAction.run}
      />
    </Sheet>
  );
}

/** Offers the export, shows the consequences in `children`, then asks for a typed confirmation. */
export function DeletionScreen({
  title,
  onDelete,
  children,
}: DeletionProps & { children: ReactNode }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen title={title}>
      <ScrollContent>
        <Card>
          <Text variant="title">Keep a copy first</Text>
          <Text>
            We can’t bring a deleted record back. You may need it later for a school, a doctor or
            funding.
          </Text>
          <Button
            icon="tray-arrow-down"
            label="Export your data"
            onPress={() => router.navigate('/export')}
          />
        </Card>
        {children}
        <Button
          variant="destructive"
          label="Continue to delete"
          onPress={() => setIsConfirming(true)}
        />
      </ScrollContent>
      {isConfirming && (
        <ConfirmationSheet
          title={title}
          onDelete={onDelete}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
