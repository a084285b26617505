import { useIsFocused, usePreventRemove } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Button } from '../button.tsx';
import { closeScreen } from '../close-screen.ts';
import { ConfirmSheet } from '../confirm-sheet.tsx';
import { Screen, ScrollContent } from '../screen.tsx';
import { useSubmitAction } from '../use-submit-action.tsx';
import { FieldFrame } from './field-frame.tsx';

interface Props<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  saveLabel?: string;
  /** The editor closes afterwards, unless this returns "keepOpen". A rejection keeps the input. */
  onSave: (values: Values) => Promise<'keepOpen' | void>;
  onDiscard?: () => Promise<void>;
  /** Closes without asking, for example after the record was deleted. */
  isFinished?: boolean;
  navigation?: 'close' | 'none';
  headerActions?: ReactNode;
  children: ReactNode;
}

/** A form with Save above the keyboard. It asks before discarding changes. */
export function EditorScreen<Values extends FieldValues>({
  title,
  form,
  saveLabel = 'Save',
  onSave,
  onDiscard,
  isFinished = false,
  navigation = 'close',
  headerActions,
  children,
}: Props<Values>): ReactElement {
  const { isDirty, errors } = useFormState({ control: form.control });
  const [step, setStep] = useState<'editing' | 'confirmingDiscard' | 'closing'>('editing');
  const isClosing = isFinished || step === 'closing';
  const isFocused = useIsFocused();

  usePreventRemove(isDirty && !isClosing, () => setStep('confirmingDiscard'));
  // An effect, because the guard above is lifted only by a render.
  useEffect(() => {
    // A notification can open another screen during the save, and `closeScreen` closes the top one.
    if (isClosing && isFocused) closeScreen();
  }, [isClosing, isFocused]);

  const saveAction = useSubmitAction(() =>
    form.handleSubmit(async (values) => {
      if ((await onSave(values)) !== 'keepOpen') setStep('closing');
    })(),
  );

  const footer = (
    <FieldFrame
      errorMessage={Object.keys(errors).length > 0 ? 'Check the marked fields above' : undefined}
    >
      {saveAction.errorNotice}
      <Button
        variant="filled"
        label={saveLabel}
        isLoading={saveAction.isRunning || isClosing}
        onPress={saveAction.run}
      />
    </FieldFrame>
  );

  return (
    <Screen title={title} navigation={navigation} headerActions={headerActions} footer={footer}>
      <ScrollContent>{children}</ScrollContent>
      {step === 'confirmingDiscard' && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you entered here hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onDismiss={() => setStep('editing')}
          onConfirm={async () => {
            await onDiscard?.();
            setStep('closing');
          }}
        />
      )}
    </Screen>
  );
}
