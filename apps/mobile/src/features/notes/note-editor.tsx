import type { CareNote } from '@care/domain/notes/care-note';
import { useState, type ReactElement } from 'react';

import { NoteFields } from './note-fields.tsx';
import {
  convertFormValuesToNote,
  convertNoteToFormValues,
  createEmptyNote,
  noteFormSchema,
  type NoteFormValues,
} from './note-form.ts';
import { useSelectedChild } from '../../session/account-context.ts';
import { deleteDraft, type DraftKey } from '../../session/drafts.ts';
import { useSession } from '../../session/session-context.ts';
import { useFormDraft } from '../../session/use-form-draft.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { EditorScreen } from '../../ui/form/editor-screen.tsx';
import { useSchemaForm } from '../../ui/form/use-schema-form.ts';
import { Notice } from '../../ui/notice.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useAction } from '../../ui/use-action.ts';

interface Props {
  note: CareNote | null;
  draftKey: DraftKey;
  draft: NoteFormValues | null;
}

export function NoteEditor({ note, draftKey, draft }: Props): ReactElement {
  const { database, clock, services, writeRecords } = useSession();
  const { id: childId, name: childName, timeZone } = useSelectedChild();
  const [noteId, setNoteId] = useState(() => note?.id ?? services.generateId());
  const [isDeleted, setIsDeleted] = useState(false);
  const [showsDraftNotice, setShowsDraftNotice] = useState(draft !== null);
  const form = useSchemaForm(noteFormSchema, {
    ...convertNoteToFormValues(note ?? createEmptyNote(clock.getTime(), timeZone), timeZone),
    baseRecord: note,
  });
  useFormDraft(form, draftKey, draft);

  async function saveNote(values: NoteFormValues): Promise<void> {
    await writeRecords(childId, {
      notes: [
        { ...convertFormValuesToNote(values, timeZone), id: noteId, baseRecord: values.baseRecord },
      ],
    });
    await deleteDraft(database, draftKey);
  }

  const addAnotherAction = useAction(
    form.handleSubmit(async (values) => {
      await saveNote(values);
      const emptyValues = convertNoteToFormValues(
        createEmptyNote(clock.getTime(), timeZone),
        timeZone,
      );
      form.reset({
        ...emptyValues,
        occurredDate: values.occurredDate,
        occurredTime: values.occurredTime,
      });
      setNoteId(services.generateId());
      setShowsDraftNotice(false);
      showToast('Note saved');
    }),
  );

  const restoreAction = useAction((deletedNote: CareNote) =>
    writeRecords(childId, { notes: [deletedNote] }),
  );
  const deleteAction = useAction(async (storedNote: CareNote) => {
    await writeRecords(childId, {
      notes: [{ ...storedNote, deletedAt: clock.getTime().toISOString(), baseRecord: storedNote }],
    });
    await deleteDraft(database, draftKey);
    showToast('Note deleted', { label: 'Undo', onPress: () => restoreAction.run(storedNote) });
    setIsDeleted(true);
  });

  return (
    <EditorScreen
      title={note ? 'Edit note' : `New note for ${childName}`}
      form={form}
      onSave={saveNote}
      onDiscard={() => deleteDraft(database, draftKey)}
      isFinished={isDeleted}
      headerActions={
        note && (
          <IconButton
            icon="trash-can-outline"
            label="Delete note"
            onPress={() => deleteAction.run(note)}
          />
        )
      }
    >
      {showsDraftNotice && (
        <Notice
          icon="history"
          message="This is what you typed earlier and didn't save. Check its date before you save it."
        />
      )}
      <NoteFields control={form.control} />
      {!note && (
        <Button
          label="Save and add another"
          isLoading={addAnotherAction.isRunning}
          onPress={addAnotherAction.run}
        />
      )}
    </EditorScreen>
  );
}
